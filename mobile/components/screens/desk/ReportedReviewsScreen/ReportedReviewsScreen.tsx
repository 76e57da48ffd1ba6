import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {StarRow} from '@/components/blocks/StarRow/StarRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listReportedReviewsOptions} from '@/generated/@tanstack/react-query.gen';
import {decideReviewReport} from '@/generated/sdk.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {ReportDecisions} from '../ReportDecisions/ReportDecisions';
import {ReportQueuePage} from '../ReportQueuePage/ReportQueuePage';
import {ReportReasons} from '../ReportReasons/ReportReasons';

export const ReportedReviewsScreen: FC<ScreenProps<'ReportedReviews'>> = ({navigation}) => {
  const query = useQuery(listReportedReviewsOptions());
  return (
    <ReportQueuePage
      title="Reported reviews"
      emptyText="Reviews that someone reports wait here for your decision."
      query={query}
      renderReport={(review) => (
        <Card key={review.id} className="gap-12">
          <ListRow
            className="py-0"
            leading={<Avatar name={review.trainerName} size={48} />}
            title={review.trainerName}
            subtitle={`Reviewed by: ${review.authorLabel}`}
            onPress={() => navigation.navigate('TrainerRecord', {trainerId: review.trainerId})}
          />
          <View className="gap-5 rounded-md bg-page p-12">
            <StarRow stars={review.stars} />
            {review.text ? <Typography>{review.text}</Typography> : null}
            {review.reply ? <Typography variant="caption">Trainer’s reply: {review.reply}</Typography> : null}
          </View>
          <ReportReasons report={review} />
          <ReportDecisions
            sendDecision={(decision) => decideReviewReport({path: {id: review.id}, body: {decision}})}
            options={[
              {decision: 'keep', label: 'Keep', confirmLabel: 'Keep the review', text: 'It stays on the profile, and its reports are closed.', successTitle: 'Review kept'},
              {
                decision: 'hide',
                label: 'Hide',
                confirmLabel: 'Hide the review',
                text: 'It leaves the profile and stops counting toward the rating. This can’t be undone.',
                successTitle: 'Review hidden',
              },
            ]}
          />
        </Card>
      )}
    />
  );
};
