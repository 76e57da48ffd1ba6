import {type FC} from 'react';
import {View} from 'react-native';
import {type Activity} from '@/generated/types.gen';
import {useOpenPath} from '@/hooks/useOpenPath';
import {formatElapsedTime} from '@/utils/displayTime';
import {ListRow} from '../ListRow/ListRow';
import {Typography} from '../Typography/Typography';
import {getActivityIcon} from './getActivityIcon';

export const ActivityRow: FC<{activity: Activity}> = ({activity}) => {
  const openPath = useOpenPath();
  return (
    <ListRow
      icon={getActivityIcon(activity)}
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
