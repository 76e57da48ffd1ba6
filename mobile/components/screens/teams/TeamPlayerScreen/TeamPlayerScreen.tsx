import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {useSettledData} from '@/components/screens/teams/shared/useSettledData';
import {getTeamPlayerRecordOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {PlayerForm} from './components/PlayerForm';

export const TeamPlayerScreen: FC<ScreenProps<'TeamPlayer'>> = ({navigation, route}) => {
  const query = useQuery(getTeamPlayerRecordOptions({path: {id: route.params.memberId}}));
  const player = useSettledData(query);
  if (!player) return <LoadingPage title="Player" query={query} />;
  return <PlayerForm player={player} onDone={() => navigation.popTo('Team', {teamId: player.teamId, section: 'roster'})} />;
};
