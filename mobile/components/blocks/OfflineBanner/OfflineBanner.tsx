import {type FC} from 'react';
import {View} from 'react-native';
import {useIsOnline} from '@/hooks/useIsOnline';
import {Icon} from '../Icon/Icon';
import {Typography} from '../Typography/Typography';

export const OfflineBanner: FC = () => {
  if (useIsOnline()) return null;
  return (
    <View role="alert" className="mx-15 mt-10 flex-row items-center gap-8 rounded-md bg-waiting-tint px-12 py-8">
      <Icon name="cloud-off-outline" size={18} tone="waiting" />
      <Typography variant="label" tone="waiting">Offline</Typography>
      <Typography variant="caption" tone="waiting" className="flex-1">Reconnect to make changes.</Typography>
    </View>
  );
};
