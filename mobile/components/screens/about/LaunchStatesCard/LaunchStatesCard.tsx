import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getServiceInfoOptions} from '@/generated/@tanstack/react-query.gen';

export const LaunchStatesCard: FC = () => {
  const {data} = useQuery(getServiceInfoOptions());
  return data && (
    <Card title="Where we are" trailing={<Typography variant="caption">More to follow</Typography>}>
      <View className="flex-row flex-wrap gap-5">
        {data.launchStates.map((state) => (
          <View key={state} className="min-w-44 grow items-center rounded-md bg-fill py-8"><Typography variant="figure">{state}</Typography></View>
        ))}
      </View>
    </Card>
  );
};
