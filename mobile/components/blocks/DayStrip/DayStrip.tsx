import {formatLocalDate} from '@repside/contract/formatTime';
import {formatCount} from '@repside/contract/text';
import {type LocalDate} from '@repside/contract/time';
import {type FC, useRef} from 'react';
import {type LayoutChangeEvent, ScrollView} from 'react-native';
import {type SlotDay} from '@/generated/types.gen';
import {DateTile} from '../DateTile/DateTile';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

interface DayStripProps {
  days: SlotDay[];
  value: LocalDate | undefined;
  onChange(date: LocalDate): void;
  /** Omitted when `days` already holds every bookable date. */
  onLoadMore?(): void;
}

/** Keeps two earlier days in view when the strip opens on a later date. */
const LEADING_WIDTH = 125;

export const DayStrip: FC<DayStripProps> = ({days, value, onChange, onLoadMore}) => {
  const scrollView = useRef<ScrollView>(null);
  // A tile is laid out when its date loads, not when it is tapped, so the strip never moves under a finger.
  const scrollToSelectedDate = (date: LocalDate, event: LayoutChangeEvent): void => {
    if (date !== value) return;
    scrollView.current?.scrollTo({x: Math.max(0, event.nativeEvent.layout.x - LEADING_WIDTH), animated: false});
  };
  return (
    <ScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false} className="-mx-15 grow-0" contentContainerClassName="gap-6 px-15">
      {days.map(({date, starts}) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={date === value}
          aria-label={`${formatLocalDate(date, 'day')}, ${formatCount(starts.length, 'time')}`}
          disabled={starts.length === 0 && date !== value}
          onLayout={(event) => scrollToSelectedDate(date, event)}
          onPress={() => onChange(date)}
        >
          <DateTile date={date} isSelected={date === value} className="min-w-47" />
        </Touchable>
      ))}
      {onLoadMore && (
        <Touchable aria-label="Later dates" onPress={onLoadMore} className="min-w-47 items-center justify-center rounded-[8px] border border-fill">
          <Typography variant="caption" tone="link">Later</Typography>
          <Icon name="arrow-right" tone="link" />
        </Touchable>
      )}
    </ScrollView>
  );
};
