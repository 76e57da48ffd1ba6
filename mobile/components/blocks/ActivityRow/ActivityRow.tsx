import {type NoticeCategory} from '@repside/contract/events';
import {type FC} from 'react';
import {View} from 'react-native';
import {type Activity} from '@/generated/types.gen';
import {useOpenPath} from '@/hooks/useOpenPath';
import {formatElapsedTime} from '@/utils/displayTime';
import {type IconName} from '../Icon/Icon';
import {ListRow} from '../ListRow/ListRow';
import {Typography} from '../Typography/Typography';

const CATEGORY_ICONS: Record<NoticeCategory, IconName> = {
  bookings: 'calendar-check-outline',
  reminders: 'alarm',
  payouts: 'bank-outline',
  reviews: 'star-outline',
  teams: 'account-group-outline',
  facilities: 'stadium-outline',
  videos: 'video-outline',
  account: 'shield-account-outline',
};

export const ActivityRow: FC<{activity: Activity}> = ({activity}) => {
  const openPath = useOpenPath();
  return (
    <ListRow
      icon={CATEGORY_ICONS[activity.category]}
      title={activity.title}
      subtitle={activity.text}
      onPress={() => openPath(activity.path)}
      trailing={(
        <View className="items-end gap-5">
          <Typography variant="caption">{formatElapsedTime(activity.createdAt)}</Typography>
          {!activity.readAt && <View role="img" aria-label="Unread" className="h-8 w-8 rounded-full bg-accent" />}
        </View>
      )}
    />
  );
};
