import {formatCount} from '@repside/contract/text';
import {clamp, range} from 'es-toolkit';
import {type FC, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Rect} from 'react-native-svg';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilityMetrics} from '@/generated/types.gen';
import {usePalette} from '@/hooks/usePalette';
import {mergeClasses} from '@/utils/mergeClasses';
import {WEEKDAY_OPTIONS} from '@/utils/weeklyHours';
import {AxisLabel, ChartCanvas} from '../../shared/ChartCanvas';
import {formatPercent} from '../../shared/formatMetrics';
import {formatHour} from '../../shared/formatSchedule';

interface HeatCell {
  dayLabel: string;
  hour: number;
  /** Null while closed. */
  utilisation: number | null;
}

const DAY_AXIS_WIDTH = 32;
const HOUR_AXIS_HEIGHT = 18;
const ROW_HEIGHT = 26;
const CELL_GAP = 3;
const MAX_HOUR_LABELS = 5;
const MIN_OPACITY = 0.18;
const LEGEND_OPACITIES = [0.25, 0.6, 1];

function describeCell({dayLabel, hour, utilisation}: HeatCell): string {
  const time = `${dayLabel}s, ${formatHour(hour)} – ${formatHour(hour + 1)}`;
  if (utilisation === null) return `${time} · closed`;
  return `${time} · ${utilisation === 0 ? 'empty' : `${formatPercent(utilisation)} booked`}`;
}

/** Utilisation by weekday and hour, shaded against the busiest hour. `heatMap` needs at least one open hour. */
export const HeatMapCard: FC<Pick<FacilityMetrics, 'heatMap'>> = ({heatMap}) => {
  const palette = usePalette();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const openHours = range(24).filter((hour) => heatMap.some((row) => row[hour] !== null));
  const hours = range(Math.min(...openHours), Math.max(...openHours) + 1);
  const cells = WEEKDAY_OPTIONS.flatMap((day) => hours.map((hour) => ({dayLabel: day.label, hour, utilisation: heatMap[day.value]?.[hour] ?? null})));
  const peak = Math.max(...cells.map(({utilisation}) => utilisation ?? 0));
  const emptyCount = cells.filter(({utilisation}) => utilisation === 0).length;
  const selectedCell = selectedIndex === undefined ? undefined : cells[selectedIndex];
  const caption = selectedCell ? describeCell(selectedCell) : `${formatCount(emptyCount, 'open hour')} a week stayed empty · tap one`;
  const labelStep = Math.ceil(hours.length / MAX_HOUR_LABELS);
  const getColumnWidth = (width: number): number => (width - DAY_AXIS_WIDTH) / hours.length;

  const getIndexAt = (x: number, y: number, width: number): number => {
    const row = clamp(Math.floor((y - HOUR_AXIS_HEIGHT) / ROW_HEIGHT), 0, WEEKDAY_OPTIONS.length - 1);
    return row * hours.length + clamp(Math.floor((x - DAY_AXIS_WIDTH) / getColumnWidth(width)), 0, hours.length - 1);
  };
  const renderPlot = (width: number): ReactNode => {
    const columnWidth = getColumnWidth(width);
    const getFrame = (index: number): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> => ({
      x: DAY_AXIS_WIDTH + (index % hours.length) * columnWidth,
      y: HOUR_AXIS_HEIGHT + Math.floor(index / hours.length) * ROW_HEIGHT,
      width: columnWidth - CELL_GAP,
      height: ROW_HEIGHT - CELL_GAP,
      rx: 4,
    });
    return (
      <>
        {hours.map((hour, column) => column % labelStep === 0 && (hours.length - column) * columnWidth > DAY_AXIS_WIDTH && (
          <AxisLabel key={hour} x={getFrame(column).x} y={12}>{formatHour(hour)}</AxisLabel>
        ))}
        {WEEKDAY_OPTIONS.map(({shortLabel}, row) => <AxisLabel key={shortLabel} x={0} y={getFrame(row * hours.length).y + 16}>{shortLabel}</AxisLabel>)}
        {cells.map(({utilisation}, index) => utilisation !== null && (
          utilisation === 0
            ? <Rect key={index} {...getFrame(index)} fill={palette.fill} />
            : <Rect key={index} {...getFrame(index)} fill={palette.accent} fillOpacity={MIN_OPACITY + (1 - MIN_OPACITY) * (utilisation / peak)} />
        ))}
        {selectedCell && <Rect {...getFrame(cells.indexOf(selectedCell))} fill="none" stroke={palette.ink} strokeWidth={2} />}
      </>
    );
  };

  return (
    <Card title="Busy and empty hours" className="gap-2">
      <Typography variant="caption" tone={selectedCell ? 'ink' : 'muted'} className={mergeClasses('mb-5', selectedCell && 'font-strong')}>{caption}</Typography>
      <ChartCanvas
        label="Utilisation by weekday and hour"
        height={HOUR_AXIS_HEIGHT + WEEKDAY_OPTIONS.length * ROW_HEIGHT}
        itemCount={cells.length}
        selectedIndex={selectedCell && selectedIndex}
        valueText={caption}
        getIndexAt={getIndexAt}
        onSelect={setSelectedIndex}
      >
        {renderPlot}
      </ChartCanvas>
      <View aria-hidden className="mt-5 flex-row flex-wrap items-center justify-end gap-4">
        <View className="h-12 w-12 rounded-[3px] bg-fill" />
        <Typography variant="caption" className="mr-10 text-[12px]">Empty</Typography>
        {LEGEND_OPACITIES.map((opacity) => <View key={opacity} className="h-12 w-12 rounded-[3px] bg-accent" style={{opacity}} />)}
        <Typography variant="caption" className="text-[12px]">Up to {formatPercent(peak)} booked</Typography>
      </View>
    </Card>
  );
};
