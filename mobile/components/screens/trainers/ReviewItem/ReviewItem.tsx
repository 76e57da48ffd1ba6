import {getFirstName} from '@repside/contract/people';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {StarRow} from '@/components/blocks/StarRow/StarRow';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Review} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {ReviewSheet} from '../ReviewSheet/ReviewSheet';
import {ReplySheet} from './components/ReplySheet';
import {ReportReviewSheet} from './components/ReportReviewSheet';

/** One review with its reply and the viewer's actions. In a recycled list, give it the review's id as its key. */
export const ReviewItem: FC<{review: Review; trainerName: string}> = ({review, trainerName}) => {
  const [openSheet, setOpenSheet] = useState<'edit' | 'reply' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const {editing} = review;
  return (
    <View className="gap-6">
      <View className="flex-row items-start">
        <View className="flex-1 gap-2">
          <Typography variant="strong">{review.authorLabel}{review.isOwn ? ' (you)' : ''}</Typography>
          <View className="flex-row flex-wrap items-center gap-x-8">
            <StarRow stars={review.stars} />
            <Typography variant="caption">{formatVenueTime(review.createdAt, 'monthYear')}{review.isEdited ? ' · edited' : ''}</Typography>
          </View>
        </View>
        {(!review.isOwn || review.reply !== null) && (
          <Touchable aria-label="Report review" onPress={() => setOpenSheet('report')} className="-my-10 -mr-12 w-44 items-center justify-center">
            <Icon name="flag-outline" size={18} tone="muted" />
          </Touchable>
        )}
      </View>
      {review.text ? <Typography>{review.text}</Typography> : null}
      {review.specialties.length > 0 && <Typography variant="caption">Worked on: {review.specialties.join(', ')}</Typography>}
      {review.reply !== null && (
        <View className="mt-2 border-l-2 border-accent pl-10">
          <Typography variant="label">{getFirstName(trainerName)} replied</Typography>
          <Typography tone="muted">{review.reply}</Typography>
        </View>
      )}
      {review.canReply && <View className="items-start pt-4"><TextLink label="Reply" onPress={() => setOpenSheet('reply')} /></View>}
      {editing && (
        <View className="flex-row flex-wrap items-center gap-x-10 pt-4">
          <TextLink label="Edit review" onPress={() => setOpenSheet('edit')} />
          <Typography variant="caption">until {formatVenueTime(editing.deadline, 'dayTime')}</Typography>
        </View>
      )}
      {openSheet === 'edit' && editing && <ReviewSheet bookingId={editing.bookingId} initialValues={review} onClose={closeSheet} />}
      {openSheet === 'reply' && <ReplySheet review={review} onClose={closeSheet} />}
      {openSheet === 'report' && <ReportReviewSheet reviewId={review.id} onClose={closeSheet} />}
    </View>
  );
};
