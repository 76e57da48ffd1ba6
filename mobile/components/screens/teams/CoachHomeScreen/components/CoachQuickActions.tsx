import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {type QuickAction, QuickActions} from '@/components/blocks/QuickActions/QuickActions';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {TeamHeading} from '@/components/screens/teams/shared/TeamHeading';
import {type Team} from '@/generated/types.gen';

export const CoachQuickActions: FC<{teams: Team[]}> = ({teams}) => {
  const navigation = useNavigation();
  const [isChoosingTeam, setIsChoosingTeam] = useState(false);

  const openEventEditor = (teamId: string): void => {
    setIsChoosingTeam(false);
    navigation.navigate('EventEditor', {teamId});
  };
  const [firstTeam] = teams;
  // Coaches are not paid through Repside, so this takes the position of Payouts.
  const coachAction: QuickAction = firstTeam
    ? {icon: 'calendar-plus', label: 'Add event', onPress: () => (teams.length > 1 ? setIsChoosingTeam(true) : openEventEditor(firstTeam.id))}
    : {icon: 'whistle-outline', label: 'Trainers', onPress: () => navigation.navigate('FindTrainer')};

  return (
    <>
      <QuickActions
        actions={[
          {icon: 'calendar-check-outline', label: 'Bookings', onPress: () => navigation.navigate('Tabs', {screen: 'Bookings'})},
          {icon: 'clock-outline', label: 'Availability', onPress: () => navigation.navigate('PlayerAvailability', {teamId: firstTeam?.id})},
          coachAction,
          {icon: 'video-outline', label: 'Videos', onPress: () => navigation.navigate('MyVideos')},
          {icon: 'account-group-outline', label: 'Teams', onPress: () => navigation.navigate('Tabs', {screen: 'Teams'})},
          {icon: 'email-fast-outline', label: 'Invites', onPress: () => navigation.navigate('Invites')},
        ]}
      />
      {isChoosingTeam && (
        <Sheet title="Which team?" onClose={() => setIsChoosingTeam(false)}>
          <RowGroup>
            {teams.map((team) => (
              <Touchable key={team.id} className="py-10" onPress={() => openEventEditor(team.id)}>
                <TeamHeading team={team} trailing={<Icon name="chevron-right" tone="muted" />} />
              </Touchable>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
};
