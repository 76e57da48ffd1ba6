import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {StarRow} from '@/components/blocks/StarRow/StarRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listReportedReviewsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {decideReviewReport} from '@/generated/sdk.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {ReportCard} from '../ReportCard/ReportCard';
import {QueuePage} from '../QueuePage/QueuePage';
import {ReportReasons} from '../ReportReasons/ReportReasons';

const DECISION_OPTIONS = [
  {decision: 'keep', label: 'Keep', confirmLabel: 'Keep the review', text: 'It stays on the profile, and its reports are closed.', successTitle: 'Review kept'},
  {
    decision: 'hide',
    label: 'Hide',
    confirmLabel: 'Hide the review',
    text: 'It leaves the profile and stops counting toward the rating. This can’t be undone.',
    successTitle: 'Review hidden',
  },
  {
    decision: 'remove_reply',
    label: 'Remove reply',
    confirmLabel: 'Remove the reply',
    text: 'The review stays and still counts. The trainer is told, and can’t reply to it again. This can’t be undone.',
    successTitle: 'Reply removed',
  },
] as const;

export const ReportedReviewsScreen: FC<ScreenProps<'ReportedReviews'>> = ({navigation}) => {
  const query = useInfiniteQuery({...listReportedReviewsInfiniteOptions(), ...CURSOR_PAGING});
  return (
    <QueuePage
      title="Reported reviews"
      emptyText="Reviews that someone reports wait here for your decision."
      query={query}
      renderCase={(review) => (
        <ReportCard
          name={review.trainerName}
          subtitle={`Reviewed by: ${review.authorLabel}`}
          onOpenPerson={() => navigation.navigate('TrainerRecord', {trainerId: review.trainerId})}
          sendDecision={(decision) => decideReviewReport({path: {id: review.id}, body: {decision}})}
          options={DECISION_OPTIONS.filter(({decision}) => decision !== 'remove_reply' || review.reply !== null)}
        >
          <View className="gap-5 rounded-md bg-page p-12">
            <StarRow stars={review.stars} />
            {review.text ? <Typography>{review.text}</Typography> : null}
            {review.reply ? <Typography variant="caption">Trainer’s reply: {review.reply}</Typography> : null}
          </View>
          <ReportReasons report={review} />
        </ReportCard>
      )}
    />
  );
};
