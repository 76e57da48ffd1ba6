import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {hasFreshData} from '@/components/screens/teams/shared/hasFreshData';
import {LoadingPage} from '@/components/screens/teams/shared/LoadingPage';
import {getTeamDashboardOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {TeamForm} from './components/TeamForm';

export const TeamEditorScreen: FC<ScreenProps<'TeamEditor'>> = ({navigation, route}) => {
  const teamId = route.params?.teamId;
  const query = useQuery({...getTeamDashboardOptions({path: {id: teamId ?? ''}}), enabled: teamId !== undefined});
  if (!teamId) return <TeamForm onSaved={(id) => navigation.replace('Team', {teamId: id})} />;
  if (!hasFreshData(query)) return <LoadingPage title="Edit team" query={query} />;
  return <TeamForm team={query.data.team} onSaved={() => navigation.popTo('Team', {teamId})} />;
};
