import {getLocalDate, getMinuteOfDay, MINUTE_MS} from '@repside/contract/time';
import {inRange, range} from 'es-toolkit';
import {type FC, useRef, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedScrollHandler, useSharedValue} from 'react-native-reanimated';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type RosterBooking, type RosterDay} from '@/generated/types.gen';
import {useNow} from '@/hooks/useNow';
import {type MinuteRange} from '@/utils/weeklyHours';
import {formatHour} from '../formatSchedule';
import {getSessionRange, type GridLayout} from './buildGridLayout';
import {SessionBar} from './SessionBar';

interface RosterGridProps {
  day: RosterDay;
  layout: GridLayout;
  timeZone: string;
  /** Narrower hours and one line of text per session. */
  isCompact?: boolean;
  onSelectBooking(booking: RosterBooking): void;
}

const MIN_HOUR_WIDTH = 68;
const MIN_COMPACT_HOUR_WIDTH = 46;

/** A day as a timeline per row. It scrolls sideways, and opens at the first session that has not ended. */
export const RosterGrid: FC<RosterGridProps> = ({day, layout: {startHour, endHour, rows}, timeZone, isCompact = false, onSelectBooking}) => {
  const scrollView = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const [viewportWidth, setViewportWidth] = useState(0);
  const now = new Date(useNow(MINUTE_MS));
  const hourWidth = Math.max(isCompact ? MIN_COMPACT_HOUR_WIDTH : MIN_HOUR_WIDTH, viewportWidth / (endHour - startHour));
  const getOffset = (minuteOfDay: number): number => (minuteOfDay / 60 - startHour) * hourWidth;
  const getPosition = ({startMinute, endMinute}: MinuteRange): {left: number; width: number} =>
    ({left: getOffset(startMinute), width: getOffset(endMinute) - getOffset(startMinute)});

  const nowMinute = getLocalDate(now, timeZone) === day.date ? getMinuteOfDay(now, timeZone) : undefined;
  const scrollToSessions = (): void => {
    const booking = day.bookings.find(({endAt}) => nowMinute === undefined || new Date(endAt) > now) ?? day.bookings.at(-1);
    if (booking) scrollView.current?.scrollTo({x: getOffset(Math.floor(getSessionRange(booking, timeZone).startMinute / 60) * 60), animated: false});
  };

  return (
    <View className="flex-row">
      <View className="max-w-96 pr-8 pt-20">
        {rows.map(({id, label}) => (
          <View key={id} className="h-44 justify-center"><Typography variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.2}>{label}</Typography></View>
        ))}
      </View>
      <Animated.ScrollView
        ref={scrollView}
        horizontal
        tabIndex={0}
        onLayout={({nativeEvent}) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={scrollToSessions}
        onScroll={handleScroll}
        style={{flex: 1}}
      >
        <View style={{width: getOffset(endHour * 60)}}>
          <View aria-hidden className="h-20 flex-row">
            {range(startHour, endHour).map((hour) => (
              <Typography key={hour} variant="caption" allowFontScaling={false} className="text-[12px]" style={{width: hourWidth}}>{formatHour(hour)}</Typography>
            ))}
          </View>
          {rows.map((row) => (
            <View key={row.id} role="group" aria-label={row.label} className="h-44">
              <View className="absolute inset-x-0 inset-y-3 flex-row justify-evenly rounded-sm bg-fill">
                {range(startHour + 1, endHour).map((hour) => <View key={hour} className="w-1 bg-card opacity-60" />)}
              </View>
              {row.blocks.map((block, index) => (
                <View key={index} className="absolute inset-y-3 flex-row items-center gap-3 overflow-hidden rounded-sm border border-fill bg-card px-5" style={getPosition(block)}>
                  <Icon name="lock-outline" size={13} tone="muted" />
                  <Typography variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} className="flex-1 text-[12px]">{block.label}</Typography>
                </View>
              ))}
              {nowMinute !== undefined && inRange(nowMinute, startHour * 60, endHour * 60) && (
                <View className="absolute h-44 w-2 bg-link" style={{left: getOffset(nowMinute)}} />
              )}
              {row.sessions.map((session) => (
                <SessionBar
                  key={session.booking.id}
                  session={session}
                  timeZone={timeZone}
                  position={getPosition(session)}
                  scrollOffset={scrollOffset}
                  showsAthlete={!isCompact}
                  onPress={() => onSelectBooking(session.booking)}
                />
              ))}
            </View>
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
};
