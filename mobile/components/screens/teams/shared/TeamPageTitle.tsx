import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {CaptionedTitle} from '@/components/blocks/CaptionedTitle/CaptionedTitle';
import {getTeamDashboardOptions} from '@/generated/@tanstack/react-query.gen';

export const TeamPageTitle: FC<{title: string; teamId: string}> = ({title, teamId}) => {
  const {data} = useQuery(getTeamDashboardOptions({path: {id: teamId}}));
  return <CaptionedTitle title={title} caption={data?.team.name} />;
};
