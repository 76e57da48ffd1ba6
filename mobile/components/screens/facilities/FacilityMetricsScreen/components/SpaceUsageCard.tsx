import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type SpaceUsage} from '@/generated/types.gen';
import {ChangeLabel} from '../../shared/ChangeLabel';
import {describeRatioChange, formatHours, formatPercent} from '../../shared/formatMetrics';
import {RatioBar} from '../../shared/RatioBar';

export const SpaceUsageCard: FC<{spaces: SpaceUsage[]}> = ({spaces}) => (
  <Card title="Utilisation by space" className="gap-12">
    {spaces.map(({id, name, bookedMinutes, openMinutes, utilisation, previousUtilisation}) => (
      <View key={id} className="gap-3">
        <View className="flex-row items-end justify-between gap-10">
          <Typography variant="strong" className="shrink">{name}</Typography>
          <Typography variant="figure" className="text-[20px]">{formatPercent(utilisation)}</Typography>
        </View>
        <RatioBar ratio={utilisation ?? 0} />
        <View className="flex-row flex-wrap justify-between gap-x-10">
          <Typography variant="caption" className="text-[12px]">{formatHours(bookedMinutes)} of {formatHours(openMinutes)}</Typography>
          <ChangeLabel change={describeRatioChange(utilisation, previousUtilisation, 'higher')} previousValue={formatPercent(previousUtilisation)} />
        </View>
      </View>
    ))}
  </Card>
);
