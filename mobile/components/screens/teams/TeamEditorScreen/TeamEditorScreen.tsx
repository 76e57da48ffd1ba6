import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {useSettledData} from '@/components/screens/teams/shared/useSettledData';
import {getTeamDashboardOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {TeamForm} from './components/TeamForm';

export const TeamEditorScreen: FC<ScreenProps<'TeamEditor'>> = ({navigation, route}) => {
  const teamId = route.params?.teamId;
  const query = useQuery({...getTeamDashboardOptions({path: {id: teamId ?? ''}}), enabled: teamId !== undefined});
  const dashboard = useSettledData(query);
  if (!teamId) return <TeamForm onSaved={(id) => navigation.replace('Team', {teamId: id})} />;
  if (!dashboard) return <LoadingPage title="Edit team" query={query} />;
  return <TeamForm team={dashboard.team} onSaved={() => navigation.popTo('Team', {teamId})} />;
};
