import {formatLocalDate} from '@repside/contract/formatTime';
import {formatPrice} from '@repside/contract/money';
import {formatCount} from '@repside/contract/text';
import {range} from 'es-toolkit';
import {type FC, type ReactNode, useState} from 'react';
import {G, Line, Rect} from 'react-native-svg';
import {Card} from '@/components/blocks/Card/Card';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type MetricDay} from '@/generated/types.gen';
import {usePalette} from '@/hooks/usePalette';
import {AxisLabel, ChartCanvas} from './ChartCanvas';
import {formatCompactMoney} from './formatMetrics';

const SERIES = {
  bookingCount: {title: 'Bookings per day', minStep: 1, axisWidth: 26, formatTick: String, other: 'revenueCents', switchLabel: 'Show revenue'},
  revenueCents: {
    title: 'Revenue per day',
    minStep: 1000,
    axisWidth: 38,
    formatTick: (cents: number) => formatCompactMoney(cents, 1000),
    other: 'bookingCount',
    switchLabel: 'Show bookings',
  },
} as const;

const TOP_MARGIN = 8;
const DATE_AXIS_HEIGHT = 20;
const STEP_COUNT = 2;
const BAR_SHARE = 0.72;

/** A round distance between gridlines, at least `minStep`, whose `STEP_COUNT` multiples reach `maxValue`. */
function calculateAxisStep(maxValue: number, minStep: number): number {
  const exactStep = Math.max(minStep, maxValue / STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const unit = Math.max(minStep, magnitude / 2);
  return Math.ceil(exactStep / unit) * unit;
}

const describeDay = ({date, bookingCount, revenueCents}: MetricDay): string =>
  `${formatLocalDate(date, 'day')} · ${formatCount(bookingCount, 'booking')} · ${formatPrice(revenueCents)}`;

interface TrendChartProps {
  days: MetricDay[];
  plotHeight?: number;
  initialSeries?: keyof typeof SERIES;
}

/** Daily bookings or session revenue as bars. A tap on a bar shows both values of its day. */
export const TrendChart: FC<TrendChartProps> = ({days, plotHeight = 110, initialSeries = 'bookingCount'}) => {
  const palette = usePalette();
  const [seriesKey, setSeriesKey] = useState(initialSeries);
  const [selectedDate, setSelectedDate] = useState<string>();
  const {title, minStep, axisWidth, formatTick, other, switchLabel} = SERIES[seriesKey];
  const selectedDay = days.find(({date}) => date === selectedDate);
  const caption = selectedDay ? describeDay(selectedDay) : `Last ${days.length} days · tap a bar for its value`;

  const step = calculateAxisStep(Math.max(...days.map((day) => day[seriesKey])), minStep);
  const baseline = TOP_MARGIN + plotHeight;
  const scaleValue = (value: number): number => (value / (step * STEP_COUNT)) * plotHeight;
  const getDayWidth = (width: number): number => (width - axisWidth) / days.length;

  const renderPlot = (width: number): ReactNode => {
    const dayWidth = getDayWidth(width);
    const barWidth = dayWidth * BAR_SHARE;
    const middleIndex = Math.floor(days.length / 2);
    const dateLabels = [
      {day: days[0], x: axisWidth, textAnchor: 'start'},
      {day: days[middleIndex], x: axisWidth + (middleIndex + 0.5) * dayWidth, textAnchor: 'middle'},
      {day: days.at(-1), x: width, textAnchor: 'end'},
    ] as const;
    return (
      <>
        {range(0, step * STEP_COUNT + 1, step).map((tick) => (
          <G key={tick}>
            <Line x1={axisWidth} x2={width} y1={baseline - scaleValue(tick)} y2={baseline - scaleValue(tick)} stroke={palette.fill} />
            <AxisLabel x={0} y={baseline - scaleValue(tick) + 4}>{formatTick(tick)}</AxisLabel>
          </G>
        ))}
        {days.map((day, index) => (
          <Rect
            key={day.date}
            x={axisWidth + index * dayWidth + (dayWidth - barWidth) / 2}
            y={baseline - scaleValue(day[seriesKey])}
            width={barWidth}
            height={scaleValue(day[seriesKey])}
            rx={Math.min(4, barWidth / 3)}
            fill={day === selectedDay ? palette.ink : palette.accent}
          />
        ))}
        {dateLabels.map(({day, ...position}) => day && (
          <AxisLabel key={day.date} y={baseline + 16} {...position}>{formatLocalDate(day.date, 'monthDay')}</AxisLabel>
        ))}
      </>
    );
  };

  return (
    <Card title={title} trailing={<TextLink label={switchLabel} onPress={() => setSeriesKey(other)} />} className="gap-2 pb-10">
      <Typography variant="caption" tone={selectedDay ? 'ink' : 'muted'} className={selectedDay && 'font-strong'}>{caption}</Typography>
      <ChartCanvas
        label={title}
        height={baseline + DATE_AXIS_HEIGHT}
        itemCount={days.length}
        selectedIndex={selectedDay && days.indexOf(selectedDay)}
        valueText={caption}
        getIndexAt={(x, y, width) => Math.floor((x - axisWidth) / getDayWidth(width))}
        onSelect={(index) => setSelectedDate(days[index]?.date)}
      >
        {renderPlot}
      </ChartCanvas>
    </Card>
  );
};
