import {useNavigation} from '@react-navigation/native';
import {INVITATION_TTL_DAYS, type MemberStatus} from '@repside/contract/teams';
import {useQuery} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getTeamRosterOptions} from '@/generated/@tanstack/react-query.gen';
import {type Team, type TeamPlayer, type TeamRoster} from '@/generated/types.gen';
import {PlayerRow} from './PlayerRow';
import {StaffCard} from './StaffCard';

export const RosterSection: FC<{team: Team; canManage: boolean}> = ({team, canManage}) => {
  const navigation = useNavigation();
  const query = useQuery(getTeamRosterOptions({path: {id: team.id}}));
  const importLink = canManage && <TextLink label="Import" onPress={() => navigation.navigate('TeamImport', {teamId: team.id, kind: 'roster'})} />;

  const renderPlayers = (players: TeamPlayer[]): ReactElement =>
    <RowGroup>{players.map((player) => <PlayerRow key={player.id} team={team} player={player} canManage={canManage} />)}</RowGroup>;

  const renderRoster = (roster: TeamRoster): ReactElement => {
    const filterPlayers = (status: MemberStatus): TeamPlayer[] => roster.players.filter((player) => player.status === status);
    const waiting = filterPlayers('waiting');
    const accepted = filterPlayers('accepted');
    const unclaimed = filterPlayers('unclaimed');
    return (
      <>
        {waiting.length > 0 && (
          <Card title="New" trailing={<Badge variant="waiting" label={`${waiting.length} to accept`} />}>
            <Typography variant="caption" className="-mt-5">They entered the code. They see the team only once you accept them.</Typography>
            {renderPlayers(waiting)}
          </Card>
        )}
        <Card title={`Players · ${accepted.length}`} trailing={importLink}>
          {accepted.length > 0 ? renderPlayers(accepted) : <Typography tone="muted">Share the invite code, invite a player or import your roster.</Typography>}
        </Card>
        {unclaimed.length > 0 && (
          <Card title={`Invited · ${unclaimed.length}`}>
            <Typography variant="caption" className="-mt-5">Only coaches see these places. Unclaimed, they’re erased after {INVITATION_TTL_DAYS} days.</Typography>
            {renderPlayers(unclaimed)}
          </Card>
        )}
        <StaffCard team={team} roster={roster} />
      </>
    );
  };

  return <ScrollArea isRefreshable><QueryView query={query}>{renderRoster}</QueryView></ScrollArea>;
};
