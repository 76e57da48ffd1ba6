import {getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {type Team} from '@/generated/types.gen';

export const WaitingNotice: FC<{team: Team}> = ({team}) => {
  const names = team.householdPlayers.map(({name}) => getFirstName(name)).join(' and ');
  const message = team.isArchived
    ? {title: 'This team was archived', text: 'It isn’t taking new players. You can leave it in the team’s settings.'}
    : {title: 'Waiting for the coach', text: `We’ll tell you when ${team.coachName} accepts ${names}. Then you’ll see the schedule, teammates and news.`};
  return <ScrollArea isRefreshable><EmptyState icon="account-clock-outline" {...message} /></ScrollArea>;
};
