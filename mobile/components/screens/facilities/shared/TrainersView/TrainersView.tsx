import {useNavigation} from '@react-navigation/native';
import {DEFAULT_METRIC_DAY_COUNT, type MetricDayCount} from '@repside/contract/facilities';
import {type Sport, SPORT_LABELS} from '@repside/contract/sports';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {partition} from 'es-toolkit';
import {type FC, type ReactNode, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {getFacilityTrainersOptions} from '@/generated/@tanstack/react-query.gen';
import {type FacilitySummary, type PendingFacilityLink, type TrainerRanking} from '@/generated/types.gen';
import {EndLinkButton} from '../EndLinkButton';
import {LinkAnswerButtons} from '../LinkAnswerButtons';
import {PeriodChips} from '../PeriodChips';
import {SettledQueryView} from '../SettledQueryView';
import {InviteTrainerSheet} from './InviteTrainerSheet';
import {RankingCard} from './RankingCard';

interface TrainersViewProps {
  facility: FacilitySummary;
  dayCount: MetricDayCount;
  /** Shows the choice of period when there are trainers to rank. */
  onChangeDayCount?(dayCount: MetricDayCount): void;
  /** Keeps the trainers of one sport. */
  sport?: Sport | null;
}

/** The ranking of a facility's trainers, with requests to answer and invitations to send. */
export const TrainersView: FC<TrainersViewProps> = ({facility, dayCount, onChangeDayCount, sport}) => {
  const navigation = useNavigation();
  const query = useQuery({...getFacilityTrainersOptions({path: {id: facility.id}, query: {dayCount}}), placeholderData: keepPreviousData});
  const [isInviting, setIsInviting] = useState(false);
  const inviteAction = {label: 'Invite a trainer', onPress: () => setIsInviting(true)};
  const hasPeriodChoice = query.data?.trainers.length !== 0 || dayCount !== DEFAULT_METRIC_DAY_COUNT;

  const renderRequest = ({id, trainerId, name, avatarUrl}: PendingFacilityLink): ReactNode => (
    <Card key={id} className="pt-5">
      <ListRow
        leading={<Avatar name={name} url={avatarUrl} />}
        title={name}
        subtitle="Asks to train here"
        className="pb-0"
        onPress={() => trainerId && navigation.navigate('TrainerProfile', {trainerId})}
      />
      <LinkAnswerButtons linkId={id} />
    </Card>
  );
  const renderInvitation = ({id, trainerId, name, avatarUrl}: PendingFacilityLink): ReactNode => (
    <ListRow
      key={id}
      leading={<Avatar name={name} url={avatarUrl} size={36} />}
      title={name}
      subtitle={trainerId ? 'Waiting for an answer' : 'Invited by e-mail'}
      trailing={<EndLinkButton linkId={id} label="Withdraw" title="Withdraw the invitation?" text={`${name} will no longer be able to accept it.`} />}
    />
  );

  const renderRanking = ({trainers, pendingLinks}: TrainerRanking): ReactNode => {
    const shownTrainers = trainers.filter(({sports}) => !sport || sports.includes(sport));
    const [requests, invitations] = partition(pendingLinks, ({status}) => status === 'requested');
    return (
      <>
        {requests.map(renderRequest)}
        {shownTrainers.length > 0
          ? <RankingCard facilityId={facility.id} trainers={shownTrainers} dayCount={dayCount} />
          : (
              <EmptyState
                icon="whistle-outline"
                title={sport ? `No ${SPORT_LABELS[sport].toLowerCase()} trainers yet` : 'No trainers yet'}
                text="Once a trainer accepts your invitation, families can book them here."
                action={inviteAction}
              />
            )}
        {invitations.length > 0 && <Card title="Invited"><RowGroup>{invitations.map(renderInvitation)}</RowGroup></Card>}
        {shownTrainers.length > 0 && <Button variant={requests.length > 0 ? 'secondary' : 'primary'} icon="account-plus-outline" {...inviteAction} />}
      </>
    );
  };
  return (
    <>
      {onChangeDayCount && hasPeriodChoice && <PeriodChips value={dayCount} onChange={onChangeDayCount} />}
      <SettledQueryView query={query}>{renderRanking}</SettledQueryView>
      {isInviting && <InviteTrainerSheet facility={facility} onClose={() => setIsInviting(false)} />}
    </>
  );
};
