import {useQuery} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {getAvailabilityOptions} from '@/generated/@tanstack/react-query.gen';
import {type Availability} from '@/generated/types.gen';

/** Shows a loading page titled `title` until the trainer's availability can fill the form page that `children` renders. */
export const AvailabilityLoader: FC<{title: string; children(availability: Availability): ReactElement}> = ({title, children}) => {
  const query = useQuery(getAvailabilityOptions());
  if (query.data) return children(query.data);
  return <LoadingPage title={title} query={query} />;
};
