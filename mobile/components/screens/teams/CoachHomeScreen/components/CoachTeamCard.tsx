import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {InviteCodeRow} from '@/components/screens/teams/shared/InviteCodeRow';
import {RosterPreview} from '@/components/screens/teams/shared/RosterPreview';
import {TeamHeading} from '@/components/screens/teams/shared/TeamHeading';
import {type Team} from '@/generated/types.gen';

export const CoachTeamCard: FC<{team: Team}> = ({team}) => {
  const navigation = useNavigation();
  return (
    <Card className="gap-12">
      <Touchable className="border-b border-fill pb-12" onPress={() => navigation.navigate('Team', {teamId: team.id})}>
        <TeamHeading team={team} trailing={<Icon name="chevron-right" tone="muted" />} />
      </Touchable>
      {team.inviteCode && <InviteCodeRow team={team} code={team.inviteCode} />}
      <RosterPreview team={team} onPress={() => navigation.navigate('Team', {teamId: team.id, section: 'roster'})} />
    </Card>
  );
};
