import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';
import {RatingSummary} from '../../RatingSummary/RatingSummary';
import {ReviewItem} from '../../ReviewItem/ReviewItem';

export const ReviewsCard: FC<{trainer: TrainerProfile}> = ({trainer}) => {
  const navigation = useNavigation();
  if (trainer.ratingCount === 0) {
    return (
      <Card title="Reviews" trailing={<Badge variant="good" label="New" />}>
        <Typography tone="muted">No reviews yet. Only families who completed a session can write one.</Typography>
      </Card>
    );
  }
  return (
    <Card title="Reviews" trailing={<TextLink label="See all" onPress={() => navigation.navigate('TrainerReviews', {trainerId: trainer.id})} />}>
      <RatingSummary rating={trainer} />
      {trainer.reviews.map((review) => (
        <View key={review.id} className="mt-2 border-t border-fill pt-12"><ReviewItem review={review} trainerName={trainer.name} /></View>
      ))}
    </Card>
  );
};
