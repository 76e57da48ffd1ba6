import {useNavigation} from '@react-navigation/native';
import {getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {EmptyState, type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {type Team} from '@/generated/types.gen';

export const WaitingNotice: FC<{team: Team}> = ({team}) => {
  const navigation = useNavigation();

  const buildMessage = (): Omit<EmptyStateProps, 'icon'> => {
    if (team.isArchived) return {title: 'This team was archived', text: 'It isn’t taking new players. You can leave it in the team’s settings.'};
    if (team.householdPlayers.some(({isAccepted}) => isAccepted)) {
      return {
        title: 'You’re the only player so far',
        text: 'A coach can’t write to you alone. The schedule and news open once your parent, another player or a second coach is here.',
        action: {label: 'Invite a parent', onPress: () => navigation.navigate('Family')},
      };
    }
    const names = team.householdPlayers.map(({name}) => getFirstName(name)).join(' and ');
    return {title: 'Waiting for the coach', text: `You’ll see the schedule, teammates and news once ${team.coachName} accepts ${names}.`};
  };

  return <ScrollArea isRefreshable><EmptyState icon="account-clock-outline" {...buildMessage()} /></ScrollArea>;
};
