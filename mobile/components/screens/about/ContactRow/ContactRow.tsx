import {useQuery} from '@tanstack/react-query';
import {openURL} from 'expo-linking';
import {type FC} from 'react';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {getServiceInfoOptions} from '@/generated/@tanstack/react-query.gen';
import {showToast} from '@/utils/toasts';

export const ContactRow: FC<{title: string}> = ({title}) => {
  const {data, isLoading} = useQuery(getServiceInfoOptions());
  if (!data) return <ListRow icon="email-outline" title={title} subtitle={isLoading ? 'Loading our address…' : 'Connect to see our address'} />;
  const openMailApp = (): void => {
    openURL(`mailto:${data.supportEmail}`).catch(() => showToast({kind: 'error', title: 'No mail app is set up', text: `Write to ${data.supportEmail}`}));
  };
  return <ListRow icon="email-outline" title={title} subtitle={data.supportEmail} onPress={openMailApp} />;
};
