import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {getServiceInfoOptions} from '@/generated/@tanstack/react-query.gen';
import {openExternalUrl} from '@/utils/device/openExternalUrl';

export const ContactRow: FC<{title: string}> = ({title}) => {
  const {data, isLoading} = useQuery(getServiceInfoOptions());
  if (!data) return <ListRow icon="email-outline" title={title} subtitle={isLoading ? 'Loading our address…' : 'Connect to see our address'} />;
  const openMailApp = (): void => void openExternalUrl(`mailto:${data.supportEmail}`, `Write to ${data.supportEmail}`);
  return <ListRow icon="email-outline" title={title} subtitle={data.supportEmail} onPress={openMailApp} />;
};
