import {type FC} from 'react';
import {View} from 'react-native';
import {Typography} from '../Typography/Typography';

export const ProgressBar: FC<{label: string; fraction: number}> = ({label, fraction}) => {
  const percent = Math.floor(100 * fraction);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} className="flex-row items-center gap-10">
      <View className="h-6 flex-1 overflow-hidden rounded-full bg-fill"><View className="h-6 rounded-full bg-accent" style={{width: `${percent}%`}} /></View>
      <Typography variant="figure" className="min-w-36 text-right text-[18px]">{percent}%</Typography>
    </View>
  );
};
