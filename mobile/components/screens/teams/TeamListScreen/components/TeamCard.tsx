import {useNavigation} from '@react-navigation/native';
import {getFirstName} from '@repside/contract/people';
import {formatEventTitle, getFirstDate} from '@repside/contract/teamEvents';
import {isStaffRole} from '@repside/contract/teams';
import {formatCount} from '@repside/contract/text';
import {type FC, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';
import {TeamHeading} from '@/components/screens/teams/shared/TeamHeading';
import {formatUpcomingStart, joinDetails} from '@/components/screens/teams/shared/teamText';
import {type Team, type TeamListItem} from '@/generated/types.gen';

function renderStatus({isArchived, role, waitingCount}: Team): ReactElement {
  if (isArchived) return <Badge label="Archived" />;
  if (role === 'waiting') return <Badge variant="waiting" label="Waiting" />;
  return waitingCount > 0 ? <Badge variant="waiting" label={`${waitingCount} new`} /> : <Icon name="chevron-right" tone="muted" />;
}

export const TeamCard: FC<TeamListItem> = ({team, nextEvent}) => {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Team', {teamId: team.id})}>
      <TeamHeading team={team} trailing={renderStatus(team)} />
      <View className="flex-row flex-wrap gap-5">
        {isStaffRole(team.role) && <Badge variant="tag" label={team.role === 'head' ? 'Head coach' : 'Assistant coach'} />}
        {team.householdPlayers.map(({memberId, name}) => <Badge key={memberId} variant="tag" label={getFirstName(name)} />)}
        {team.role !== 'waiting' && <Badge variant="tag" label={formatCount(team.playerCount, 'player')} />}
      </View>
      {nextEvent && (
        <View className="flex-row items-center gap-12 border-t border-fill pt-10">
          <DateTile date={getFirstDate(nextEvent)} className="min-w-48" />
          <View className="flex-1">
            <Typography variant="strong">{formatEventTitle(nextEvent)}</Typography>
            <Typography variant="caption">{joinDetails(formatUpcomingStart(nextEvent), nextEvent.locationName)}</Typography>
          </View>
          {nextEvent.householdAnswers.some(({answer}) => !answer) && <Badge variant="waiting" label="Reply" />}
        </View>
      )}
    </Card>
  );
};
