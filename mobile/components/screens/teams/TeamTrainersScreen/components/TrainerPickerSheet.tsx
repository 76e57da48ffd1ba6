import {formatPrice} from '@repside/contract/money';
import {formatSports, type Sport, SPORT_LABELS} from '@repside/contract/sports';
import {useInfiniteQuery, useMutation} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {ShowMoreButton} from '@/components/screens/teams/shared/ShowMoreButton';
import {joinDetails} from '@/components/screens/teams/shared/teamText';
import {recommendTrainerMutation, searchTrainersInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type TeamTrainers, type TrainerResult} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {formatDistance} from '@/utils/displayTrainer';
import {SPORT_ICONS} from '@/utils/sportIcons';

export const TrainerPickerSheet: FC<{teamId: string; current: TeamTrainers; onClose(): void}> = ({teamId, current, onClose}) => {
  const [sport, setSport] = useState<Sport | undefined>(current.sport);
  const query = useInfiniteQuery({...searchTrainersInfiniteOptions({query: {sport}}), ...CURSOR_PAGING});
  const recommendation = useMutation({...recommendTrainerMutation(), onSuccess: onClose});

  const renderCandidates = (results: TrainerResult[]): ReactElement => {
    const candidates = results.filter((result) => !current.trainers.some(({id}) => id === result.id));
    if (candidates.length === 0) return <Callout text="There are no other verified trainers near you for this choice of sport." />;
    return (
      <RowGroup>
        {candidates.map(({id, name, avatarUrl, sports, hourlyRateCents, distanceMi}) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} url={avatarUrl} size={40} />}
            title={name}
            subtitle={joinDetails(formatSports(sports), `${formatPrice(hourlyRateCents)} an hour`, formatDistance(distanceMi))}
            trailing={(
              <SubmitButton
                variant="secondary"
                label="Add"
                className="min-h-44"
                isPending={recommendation.isPending && recommendation.variables.path.trainerId === id}
                onPress={() => recommendation.mutate({path: {id: teamId, trainerId: id}})}
              />
            )}
          />
        ))}
      </RowGroup>
    );
  };

  return (
    <Sheet title="Trainers near you" onClose={onClose}>
      <View className="flex-row gap-6">
        <Chip icon={SPORT_ICONS[current.sport]} label={SPORT_LABELS[current.sport]} isSelected={sport !== undefined} onPress={() => setSport(current.sport)} />
        <Chip label="All sports" isSelected={sport === undefined} onPress={() => setSport(undefined)} />
      </View>
      <QueryView query={query} skeletonRowCount={2}>{({pages}) => renderCandidates(pages.flatMap(({items}) => items))}</QueryView>
      <ShowMoreButton query={query} />
    </Sheet>
  );
};
