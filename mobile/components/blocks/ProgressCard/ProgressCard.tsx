import {range} from 'es-toolkit';
import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {Card} from '../Card/Card';
import {Typography} from '../Typography/Typography';

interface ProgressCardProps {
  title: string;
  doneCount: number;
  stepCount: number;
}

/** A card headed by a bar with one segment for each step. */
export const ProgressCard: FC<PropsWithChildren<ProgressCardProps>> = ({title, doneCount, stepCount, children}) => (
  <Card title={title} trailing={<Typography variant="caption">{doneCount} of {stepCount} done</Typography>}>
    <View className="flex-row gap-4">
      {range(stepCount).map((index) => <View key={index} className={mergeClasses('h-6 flex-1 rounded-full', index < doneCount ? 'bg-good' : 'bg-fill')} />)}
    </View>
    {children}
  </Card>
);
