import {getFirstName} from '@repside/contract/people';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {TrainerCard} from '@/components/blocks/TrainerCard/TrainerCard';
import {getTeamTrainersOptions, withdrawRecommendationMutation} from '@/generated/@tanstack/react-query.gen';
import {type TeamTrainers} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {TrainerPickerSheet} from './components/TrainerPickerSheet';

export const TeamTrainersScreen: FC<ScreenProps<'TeamTrainers'>> = ({navigation, route}) => {
  const {teamId} = route.params;
  const query = useQuery(getTeamTrainersOptions({path: {id: teamId}}));
  const [isPicking, setIsPicking] = useState(false);
  const withdrawal = useMutation(withdrawRecommendationMutation());

  const renderTrainers = ({trainers, canManage, canBook}: TeamTrainers): ReactNode => {
    if (trainers.length === 0) {
      const text = canManage ? 'Recommend verified trainers, and families can book them from here.' : 'Ask your coach which trainers they trust.';
      return <EmptyState icon="whistle-outline" title="No recommendations yet" text={text} />;
    }
    return trainers.map((trainer) => (
      <View key={trainer.id} className="rounded-md bg-card shadow-card">
        <TrainerCard trainer={trainer} onPress={() => navigation.navigate('TrainerProfile', {trainerId: trainer.id})} />
        <View className="flex-row flex-wrap justify-around rounded-b-md border-t border-fill bg-card">
          {canBook && (
            <Button variant="quiet" label={`Book ${getFirstName(trainer.name)}`} onPress={() => navigation.navigate('BookSession', {trainerId: trainer.id})} />
          )}
          {canManage && (
            <SubmitButton
              variant="quiet"
              label="Stop recommending"
              isPending={withdrawal.isPending && withdrawal.variables.path.trainerId === trainer.id}
              onPress={() => withdrawal.mutate({path: {id: teamId, trainerId: trainer.id}})}
            />
          )}
        </View>
      </View>
    ));
  };

  return (
    <Page title="Recommended trainers" footer={query.data?.canManage && <Button label="Recommend a trainer" onPress={() => setIsPicking(true)} />}>
      <ScrollArea isRefreshable><QueryView query={query}>{renderTrainers}</QueryView></ScrollArea>
      {isPicking && query.data && <TrainerPickerSheet teamId={teamId} current={query.data} onClose={() => setIsPicking(false)} />}
    </Page>
  );
};
