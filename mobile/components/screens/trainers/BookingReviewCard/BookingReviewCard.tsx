import {getFirstName} from '@repside/contract/people';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getBookingReviewOptions} from '@/generated/@tanstack/react-query.gen';
import {isAccessDenied} from '@/utils/requestErrors';
import {ReviewItem} from '../ReviewItem/ReviewItem';
import {ReviewSheet} from '../ReviewSheet/ReviewSheet';
import {StarPicker} from '../StarPicker/StarPicker';

/** Prompts for a completed booking's review, or shows it. Renders nothing when there is neither for this viewer. */
export const BookingReviewCard: FC<{bookingId: string}> = ({bookingId}) => {
  const [pickedStars, setPickedStars] = useState(0);
  const query = useQuery(getBookingReviewOptions({path: {id: bookingId}}));
  if (isAccessDenied(query.error)) return null;
  return (
    <QueryView query={query} skeletonRowCount={1}>
      {({review, trainerName, canCreate, isRemoved}) => (
        <>
          {isRemoved && <Callout text="This session’s review has been removed from the profile." />}
          {review && <Card title={review.isOwn ? 'Your review' : 'Review'}><ReviewItem review={review} trainerName={trainerName} /></Card>}
          {canCreate && (
            <Card title={`How was the session with ${getFirstName(trainerName)}?`} className="gap-5">
              <StarPicker value={pickedStars} onChange={setPickedStars} />
              <Typography variant="caption">Your review helps the next family choose.</Typography>
            </Card>
          )}
          {pickedStars > 0 && (
            <ReviewSheet bookingId={bookingId} initialValues={{stars: pickedStars, text: '', specialties: []}} onClose={() => setPickedStars(0)} />
          )}
        </>
      )}
    </QueryView>
  );
};
