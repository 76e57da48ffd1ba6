import {tzName} from '@date-fns/tz';
import {useNavigation} from '@react-navigation/native';
import {type WeeklyWindow} from '@repside/contract/inputs/availability';
import {formatCount} from '@repside/contract/text';
import {sumBy} from 'es-toolkit';
import {type FC} from 'react';
import {type DimensionValue, View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Availability} from '@/generated/types.gen';
import {formatMinuteRange, WEEKDAY_OPTIONS} from '@/utils/weeklyHours';

const DEFAULT_AXIS = {startMinute: 6 * 60, endMinute: 22 * 60};

const DayBar: FC<{weekday: number; windows: WeeklyWindow[]}> = ({weekday, windows}) => {
  const axisStart = Math.min(DEFAULT_AXIS.startMinute, ...windows.map(({startMinute}) => startMinute));
  const axisEnd = Math.max(DEFAULT_AXIS.endMinute, ...windows.map(({endMinute}) => endMinute));
  const scaleMinutes = (minutes: number): DimensionValue => `${(100 * minutes) / (axisEnd - axisStart)}%`;
  return (
    <View className="h-8 flex-1 rounded-full bg-fill">
      {windows.filter((window) => window.weekday === weekday).map(({startMinute, endMinute}) => (
        <View
          key={startMinute}
          className="absolute h-8 rounded-full bg-accent"
          style={{left: scaleMinutes(startMinute - axisStart), width: scaleMinutes(endMinute - startMinute)}}
        />
      ))}
    </View>
  );
};

export const WeeklyHoursCard: FC<{availability: Availability}> = ({availability: {windows, gapMinutes, timeZone}}) => {
  const navigation = useNavigation();
  const openEditor = (): void => navigation.navigate('WeeklyHours');
  if (windows.length === 0) {
    return (
      <Card title="Weekly hours">
        <Typography tone="muted">Families can book you once you set the hours that you usually train.</Typography>
        <Button label="Set weekly hours" onPress={openEditor} />
      </Card>
    );
  }

  const hourCount = sumBy(windows, ({startMinute, endMinute}) => endMinute - startMinute) / 60;
  const summary = [`${formatCount(hourCount, 'hour')} a week`, gapMinutes > 0 ? `${gapMinutes} min between sessions` : 'back to back', tzName(timeZone, new Date(), 'short')];
  return (
    <Card title="Weekly hours" trailing={<TextLink label="Edit hours" onPress={openEditor} />}>
      {WEEKDAY_OPTIONS.map(({value: weekday, shortLabel}) => {
        const ranges = windows.filter((window) => window.weekday === weekday).map(formatMinuteRange);
        return (
          <View key={weekday} className="flex-row items-center gap-10">
            <Typography variant="strong" tone={ranges.length > 0 ? 'ink' : 'muted'} className="min-w-34">{shortLabel}</Typography>
            <DayBar weekday={weekday} windows={windows} />
            <Typography variant="caption" tone={ranges.length > 0 ? 'ink' : 'muted'} className="w-115 text-right">{ranges.join('\n') || 'Unavailable'}</Typography>
          </View>
        );
      })}
      <Typography variant="caption" className="border-t border-fill pt-10">{summary.join(' · ')}</Typography>
    </Card>
  );
};
