import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {listHouseholdAthletesOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {JoinForm} from './components/JoinForm';

export const JoinTeamScreen: FC<ScreenProps<'JoinTeam'>> = ({navigation, route}) => {
  const query = useQuery(listHouseholdAthletesOptions());
  if (!query.data) return <LoadingPage title="Join a team" query={query} />;
  if (query.data.length > 0) {
    return <JoinForm athletes={query.data} initialCode={route.params?.code ?? ''} onJoined={(teamId) => navigation.replace('Team', {teamId})} />;
  }
  return (
    <Page title="Join a team">
      <ScrollArea>
        <EmptyState
          icon="human-male-child"
          title="Add your child first"
          text="Team codes are for players. Add your child to your family, then come back here to join for them."
          action={{label: 'Add a child', onPress: () => navigation.navigate('AddChild')}}
        />
      </ScrollArea>
    </Page>
  );
};
