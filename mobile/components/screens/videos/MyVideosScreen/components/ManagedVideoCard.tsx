import {useNavigation} from '@react-navigation/native';
import {getFirstName} from '@repside/contract/people';
import {SPORT_LABELS} from '@repside/contract/sports';
import {formatCount} from '@repside/contract/text';
import {VIDEO_KIND_LABELS, type VideoStatus} from '@repside/contract/videos';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge, type BadgeVariant} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {VideoPoster} from '@/components/blocks/VideoPoster/VideoPoster';
import {type ManagedVideo} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {formatElapsedTime} from '@/utils/displayTime';
import {formatClipLength} from '@/utils/formatVideo';
import {describeDeletion} from '../../DeleteVideoSheet/DeleteVideoSheet';
import {UploadProgress} from '../../UploadProgress/UploadProgress';

const STATUSES: Record<VideoStatus, {label: string; variant: BadgeVariant; explanation?: string}> = {
  uploading: {label: 'Uploading', variant: 'neutral'},
  processing: {label: 'Processing', variant: 'waiting', explanation: 'This usually takes under a minute.'},
  published: {label: 'Published', variant: 'good'},
  hidden: {label: 'Under review', variant: 'waiting', explanation: 'It was reported, and is hidden until we’ve looked at it.'},
  failed: {label: 'Not posted', variant: 'danger'},
  removed: {label: 'Removed', variant: 'danger', explanation: 'Our review found that it isn’t suitable for Repside.'},
};

const POSTER_CLASSES = 'h-128 w-80 justify-end overflow-hidden rounded-[8px] bg-black';

export const ManagedVideoCard: FC<{video: ManagedVideo; onEdit(): void; onDelete(): void}> = ({video, onEdit, onDelete}) => {
  const navigation = useNavigation();
  const member = useMember();
  const {label, variant, explanation = video.failureReason} = STATUSES[video.status];
  const title = video.caption || `${SPORT_LABELS[video.sport]} clip`;
  const childName = video.authorId !== member.id && getFirstName(video.authorName);
  const details = [childName, SPORT_LABELS[video.sport], VIDEO_KIND_LABELS[video.kind], formatElapsedTime(video.createdAt)];
  const isPublished = video.status === 'published';
  const poster = <VideoPoster sport={video.sport} url={video.posterUrl} />;
  return (
    <Card className="flex-row gap-12">
      {isPublished
        ? (
            <Touchable aria-label={`Play: ${title}`} className={POSTER_CLASSES} onPress={() => navigation.navigate('Video', {videoId: video.id})}>
              {poster}
              <View className="m-4 flex-row items-center self-start rounded-sm bg-[#000000b3] pl-2 pr-5">
                <Icon name="play" size={14} tone="white" />
                <Typography variant="label" tone="white" allowFontScaling={false}>{formatClipLength(video.durationSeconds)}</Typography>
              </View>
            </Touchable>
          )
        : <View className={POSTER_CLASSES}>{poster}</View>}
      <View className="flex-1 gap-4">
        <View className="flex-row flex-wrap items-center justify-between">
          <Badge label={label} variant={variant} />
          {isPublished && (
            <View className="flex-row items-center gap-4">
              <Icon name="heart" size={15} tone="link" />
              <Typography variant="label">{formatCount(video.likeCount, 'like')}</Typography>
            </View>
          )}
        </View>
        <Typography variant="strong" numberOfLines={2}>{title}</Typography>
        <Typography variant="caption">{details.filter(Boolean).join(' · ')}</Typography>
        {explanation ? <Typography variant="caption" tone="ink">{explanation}</Typography> : null}
        {video.status === 'uploading' && <UploadProgress videoId={video.id} />}
        <View className="grow flex-row flex-wrap content-end items-center justify-between gap-y-24 pt-5">
          {isPublished && <TextLink label="Edit caption" onPress={onEdit} />}
          <TextLink label={describeDeletion(video, member.id).confirmLabel} onPress={onDelete} />
        </View>
      </View>
    </Card>
  );
};
