import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getTrainerOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';

export const TrainerProfileScreen: FC<ScreenProps<'TrainerProfile'>> = ({navigation, route}) => {
  const {trainerId} = route.params;
  const query = useQuery(getTrainerOptions({path: {id: trainerId}}));
  return (
    <Page isHero title={query.data?.name} footer={<Button label="Book" onPress={() => navigation.navigate('BookSession', {trainerId})} />}>
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {(trainer) => (
            <Card title="Specialties">
              <View className="flex-row flex-wrap gap-5">{trainer.specialties.map((name) => <Badge key={name} variant="tag" label={name} />)}</View>
              <Typography>{trainer.bio}</Typography>
            </Card>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
