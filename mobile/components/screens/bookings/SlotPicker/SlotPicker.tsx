import {tzName} from '@date-fns/tz';
import {MAX_SLOT_DAY_COUNT} from '@repside/contract/availability';
import {formatInstant, formatLocalDate} from '@repside/contract/formatTime';
import {getLocalDate, type LocalDate} from '@repside/contract/time';
import {type FC, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {DayStrip} from '@/components/blocks/DayStrip/DayStrip';
import {OptionGrid} from '@/components/blocks/OptionGrid/OptionGrid';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type SlotDay} from '@/generated/types.gen';

interface SlotPickerProps {
  days: SlotDay[];
  /** The athlete's sessions with other trainers, which are named to explain the missing starts. */
  otherSessions?: {startAt: string; endAt: string}[];
  timeZone: string;
  /** Defaults to the first date with an open start. */
  initialDate?: LocalDate;
  /** The chosen start, or an empty string. It can be a start that `days` no longer offers. */
  value: string;
  onChange(startAt: string): void;
  onLoadMore?(): void;
}

const MAX_STARTS_IN_THREE_COLUMNS = 9;
const MIN_WIDTH_FOR_FOUR_COLUMNS = 360;

export const isStartOffered = (days: SlotDay[] | undefined, startAt: string): boolean => days?.some(({starts}) => starts.includes(startAt)) ?? false;

export const SlotPicker: FC<SlotPickerProps> = ({days, otherSessions = [], timeZone, initialDate, value, onChange, onLoadMore}) => {
  const {width, fontScale} = useWindowDimensions();
  const [tappedDate, setTappedDate] = useState(initialDate);
  const chosenDate = value ? getLocalDate(new Date(value), timeZone) : tappedDate;
  const day = days.find(({date}) => date === chosenDate) ?? days.find(({starts}) => starts.length > 0);
  const options = day?.starts.map((start) => ({value: start, label: formatInstant(start, 'time', timeZone)})) ?? [];
  const columnCount = options.length > MAX_STARTS_IN_THREE_COLUMNS && width / fontScale >= MIN_WIDTH_FOR_FOUR_COLUMNS ? 4 : 3;
  const loadMore = days.length < MAX_SLOT_DAY_COUNT ? onLoadMore : undefined;
  const busyRanges = otherSessions.filter(({startAt}) => getLocalDate(new Date(startAt), timeZone) === day?.date)
    .map(({startAt, endAt}) => `${formatInstant(startAt, 'time', timeZone)} – ${formatInstant(endAt, 'time', timeZone)}`);

  const selectDate = (date: LocalDate): void => {
    setTappedDate(date);
    if (date !== day?.date) onChange('');
  };
  return (
    <Card
      title={day ? formatLocalDate(day.date, 'day') : 'No open times'}
      trailing={<Typography variant="caption">Times in {tzName(timeZone, new Date(day?.starts[0] ?? Date.now()), 'short')}</Typography>}
      className="gap-12"
    >
      <DayStrip days={days} value={day?.date} onChange={selectDate} onLoadMore={loadMore} />
      {value !== '' && !isStartOffered(days, value) && (
        <Typography variant="label" tone="waiting">{formatInstant(value, 'weekdayTime', timeZone)} isn’t open. Choose another time.</Typography>
      )}
      {options.length > 0
        ? <OptionGrid label="Time" options={options} value={value} onChange={onChange} columnCount={columnCount} />
        : <Typography tone="muted">{day ? 'Nothing is open on this day.' : `Nothing is open in the next ${days.length} days.`}</Typography>}
      {busyRanges.length > 0 && <Typography variant="caption">Training elsewhere {busyRanges.join(', ')}</Typography>}
      {!day && loadMore && <Button variant="secondary" label="Look further ahead" onPress={loadMore} />}
    </Card>
  );
};
