import {useNavigation} from '@react-navigation/native';
import {TEAM_CREATOR_ROLES} from '@repside/contract/teams';
import {useQuery} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {listTeamsOptions} from '@/generated/@tanstack/react-query.gen';
import {useMember} from '@/hooks/useAccount';
import {InviteCard} from './components/InviteCard';
import {TeamCard} from './components/TeamCard';

const EMPTY_TEXTS = {
  creator: 'Create a team, then share its code or import your roster from TeamSnap, SportsEngine or a spreadsheet.',
  family: 'Ask the coach for the team’s 8-character code. The schedule, roster and news will all be here.',
};

export const TeamListScreen: FC = () => {
  const navigation = useNavigation();
  const member = useMember();
  const query = useQuery(listTeamsOptions());
  const canCreate = TEAM_CREATOR_ROLES.some((role) => role === member.role);
  const openJoinScreen = (): void => navigation.navigate('JoinTeam');

  const actions = (
    <>
      {canCreate && <IconButton icon="account-plus-outline" label="Join a team" onPress={openJoinScreen} />}
      <IconButton icon="calendar-month-outline" label="Agenda" onPress={() => navigation.navigate('Agenda')} />
    </>
  );
  const footer = canCreate
    ? <Button label="Create a team" onPress={() => navigation.navigate('TeamEditor')} />
    : <Button label="Join a team" onPress={openJoinScreen} />;

  return (
    <Page title="Teams" actions={actions} footer={footer}>
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {({teams, invites}) => (
            <>
              {invites.map((invite) => <InviteCard key={invite.id} invite={invite} />)}
              {sortBy(teams, [({team}) => team.isArchived]).map((item) => <TeamCard key={item.team.id} {...item} />)}
              {teams.length + invites.length === 0 && (
                <EmptyState icon="account-group-outline" title="No teams yet" text={EMPTY_TEXTS[canCreate ? 'creator' : 'family']} />
              )}
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
