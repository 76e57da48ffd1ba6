import {useQuery} from '@tanstack/react-query';
import {type FC, type ReactNode} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {getFacilitySettingsOptions} from '@/generated/@tanstack/react-query.gen';
import {type FacilitySettings} from '@/generated/types.gen';
import {isAccessDenied} from '@/utils/requestErrors';

interface SettingsGateProps {
  title: string;
  facilityId: string;
  children(settings: FacilitySettings): ReactNode;
}

/** Renders a page that edits the facility once its settings have loaded, and until then a page with the query's state. */
export const SettingsGate: FC<SettingsGateProps> = ({title, facilityId, children}) => {
  const query = useQuery(getFacilitySettingsOptions({path: {id: facilityId}}));
  if (query.data && !isAccessDenied(query.error)) return children(query.data);
  return <LoadingPage title={title} query={query} />;
};
