import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {setAnnouncementPinnedMutation} from '@/generated/@tanstack/react-query.gen';
import {type TeamAnnouncement} from '@/generated/types.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {formatVenueTime} from '@/utils/displayTime';

interface AnnouncementCardProps {
  announcement: TeamAnnouncement;
  playerCount: number;
  canManage: boolean;
  onShowReaders(): void;
  onDelete(): void;
}

export const AnnouncementCard: FC<AnnouncementCardProps> = ({announcement, playerCount, canManage, onShowReaders, onDelete}) => {
  const {id, authorName, isPinned, seenCount} = announcement;
  const isOnline = useIsOnline();
  const pinning = useMutation(setAnnouncementPinnedMutation());

  return (
    <Card>
      <View className="flex-row items-center gap-10">
        <Avatar name={authorName} url={announcement.authorAvatarUrl} size={36} />
        <View className="flex-1">
          <Typography variant="strong">{authorName}</Typography>
          <Typography variant="caption">{formatVenueTime(announcement.createdAt, 'dayTime')}</Typography>
        </View>
        {announcement.isUnread && <View role="img" aria-label="Unread" className="h-8 w-8 rounded-full bg-accent" />}
        {isPinned && <Badge variant="waiting" label="Pinned" />}
      </View>
      <Typography selectable>{announcement.text}</Typography>
      {seenCount !== null && (
        <View className="-mb-12 min-h-48 flex-row items-center justify-between border-t border-fill">
          <TextLink label={`Seen by ${seenCount} of ${playerCount}`} onPress={onShowReaders} />
          {canManage && (
            <View className="-mr-10 flex-row">
              <IconButton
                icon={isPinned ? 'pin-off-outline' : 'pin-outline'}
                label={isPinned ? 'Unpin' : 'Pin'}
                tone="muted"
                isDisabled={!isOnline || pinning.isPending}
                onPress={() => pinning.mutate({path: {id}, body: {isPinned: !isPinned}})}
              />
              <IconButton icon="trash-can-outline" label="Delete" tone="muted" onPress={onDelete} />
            </View>
          )}
        </View>
      )}
    </Card>
  );
};
