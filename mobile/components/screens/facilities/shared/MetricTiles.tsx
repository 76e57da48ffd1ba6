import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {mergeClasses} from '@/utils/mergeClasses';
import {ChangeLabel} from './ChangeLabel';
import {type Metric} from './describeMetrics';

const PeriodFigure: FC<{label: string; value: string}> = ({label, value}) => (
  <View className="flex-1 rounded-md bg-fill p-12">
    <Typography variant="caption">{label}</Typography>
    <Typography variant="title">{value}</Typography>
  </View>
);

/** Three tiles share a row, and an even number go in pairs. A tap opens a sheet that says how the figure is worked out. */
export const MetricTiles: FC<{metrics: Metric[]; dayCount: number}> = ({metrics, dayCount}) => {
  const [explainedLabel, setExplainedLabel] = useState<string>();
  const explained = metrics.find(({label}) => label === explainedLabel);
  return (
    <View className="flex-row flex-wrap gap-10">
      {metrics.map((metric) => (
        <Card
          key={metric.label}
          onPress={() => setExplainedLabel(metric.label)}
          className={mergeClasses('grow gap-0 py-12', metrics.length % 2 === 0 ? 'w-[45%]' : 'pl-10 pr-2')}
        >
          <Typography variant="caption">{metric.label}</Typography>
          <Typography variant="title" className="text-[30px]">{metric.value}</Typography>
          <ChangeLabel {...metric} />
        </Card>
      ))}
      {explained && (
        <Sheet title={explained.label} onClose={() => setExplainedLabel(undefined)}>
          <View className="flex-row gap-10">
            <PeriodFigure label={`Last ${dayCount} days`} value={explained.value} />
            <PeriodFigure label={`The ${dayCount} days before`} value={explained.previousValue} />
          </View>
          <View className="gap-5">
            <Typography variant="strong">{explained.calculation}</Typography>
            <Typography>{explained.definition}</Typography>
          </View>
          <Typography variant="caption">Days run from midnight to midnight at the facility, and the last one is today.</Typography>
        </Sheet>
      )}
    </View>
  );
};
