import {range} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '../Card/Card';

export const Skeleton: FC<{rowCount?: number}> = ({rowCount = 4}) => (
  <View accessible role="progressbar" aria-label="Loading" className="gap-10">
    {range(rowCount).map((index) => (
      <Card key={index} className="flex-row items-center">
        <View className="h-64 w-64 rounded-md bg-fill" />
        <View className="flex-1 gap-10">
          <View className="h-15 w-[60%] rounded-sm bg-fill" />
          <View className="h-10 w-[85%] rounded-sm bg-fill" />
          <View className="h-10 w-[40%] rounded-sm bg-fill" />
        </View>
      </Card>
    ))}
  </View>
);
