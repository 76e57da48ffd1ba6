import {useNavigation} from '@react-navigation/native';
import {INVITATION_TTL_DAYS, type MemberStatus, PLAYER_PAGE_SIZE} from '@repside/contract/teams';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextField} from '@/components/blocks/TextField/TextField';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {InviteCodeRow} from '@/components/screens/teams/shared/InviteCodeRow';
import {ShowMoreButton} from '@/components/screens/teams/shared/ShowMoreButton';
import {listTeamPlayersInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type Team, type TeamPlayer} from '@/generated/types.gen';
import {CURSOR_PAGING, listPageItems} from '@/utils/cursorPaging';
import {PlayerRow} from './PlayerRow';
import {StaffCard} from './StaffCard';

export const RosterSection: FC<{team: Team; canManage: boolean}> = ({team, canManage}) => {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const text = searchText.trim();
  const query = useInfiniteQuery({
    ...listTeamPlayersInfiniteOptions({path: {id: team.id}, query: {text}}),
    ...CURSOR_PAGING,
    select: listPageItems,
    placeholderData: keepPreviousData,
    meta: {skipPersistence: text !== ''},
  });
  const hasSearch = text !== '' || team.waitingCount + team.playerCount + team.unclaimedCount > PLAYER_PAGE_SIZE;
  const importLink = canManage && <TextLink label="Import" onPress={() => navigation.navigate('TeamImport', {teamId: team.id, kind: 'roster'})} />;

  const renderPlayers = (players: TeamPlayer[]): ReactElement =>
    <RowGroup>{players.map((player) => <PlayerRow key={player.id} team={team} player={player} canManage={canManage} />)}</RowGroup>;

  const renderRoster = (players: TeamPlayer[]): ReactElement => {
    const filterPlayers = (status: MemberStatus): TeamPlayer[] => players.filter((player) => player.status === status);
    const waiting = filterPlayers('waiting');
    const accepted = filterPlayers('accepted');
    const unclaimed = filterPlayers('unclaimed');
    if (text && players.length === 0) return <Card><Typography tone="muted">Nobody on the roster has that name.</Typography></Card>;
    return (
      <>
        {waiting.length > 0 && (
          <Card title="New" trailing={<Badge variant="waiting" label={`${team.waitingCount} to accept`} />}>
            <Typography variant="caption" className="-mt-5">They entered the code. They see the team only once you accept them.</Typography>
            {renderPlayers(waiting)}
          </Card>
        )}
        {accepted.length > 0 && <Card title={`Players · ${team.playerCount}`} trailing={importLink}>{renderPlayers(accepted)}</Card>}
        {team.playerCount === 0 && (
          <Card title="No players yet" trailing={importLink}>
            <Typography tone="muted">Share the invite code, invite a player or import your roster.</Typography>
            {team.inviteCode && <InviteCodeRow team={team} code={team.inviteCode} />}
          </Card>
        )}
        {unclaimed.length > 0 && (
          <Card title={`Invited · ${team.unclaimedCount}`}>
            <Typography variant="caption" className="-mt-5">Only coaches see these places. Unclaimed, they’re erased after {INVITATION_TTL_DAYS} days.</Typography>
            {renderPlayers(unclaimed)}
          </Card>
        )}
        <ShowMoreButton query={query} />
      </>
    );
  };

  return (
    <ScrollArea isRefreshable>
      {hasSearch && (
        <TextField label="Find a player" placeholder="Name" value={searchText} onChange={setSearchText} maxLength={80} autoCorrect={false} returnKeyType="search" />
      )}
      <QueryView query={query}>{renderRoster}</QueryView>
      <StaffCard team={team} />
    </ScrollArea>
  );
};
