import {StackActions, useNavigation} from '@react-navigation/native';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {type FacilityTrainerMetrics} from '@/generated/types.gen';
import {EndLinkButton} from '../../shared/EndLinkButton';

export const TrainerLinkCard: FC<FacilityTrainerMetrics> = ({facility, trainer}) => {
  const navigation = useNavigation();
  const rating = trainer.ratingCount > 0 ? `Rated ${trainer.ratingAvg.toFixed(1)} in ${formatCount(trainer.ratingCount, 'review')}` : 'No reviews yet';
  const unlinkButton = trainer.linkId !== null && (
    <EndLinkButton
      linkId={trainer.linkId}
      label="Unlink"
      title={`Unlink ${trainer.name}?`}
      text={`Families will no longer be able to book them at ${facility.name}. Sessions already booked stay, and so do your past figures.`}
      onEnded={() => navigation.dispatch(StackActions.popTo('FacilityTrainers', {facilityId: facility.id}))}
    />
  );
  return (
    <Card className="py-8">
      <RowGroup>
        {trainer.isListed
          ? <ListRow icon="star-outline" title={rating} onPress={() => navigation.navigate('TrainerProfile', {trainerId: trainer.id})} />
          : <ListRow icon="eye-off-outline" title="Not bookable right now" subtitle="Their profile is hidden from families" />}
        <ListRow icon={trainer.linkId ? 'link-variant' : 'link-variant-off'} title={trainer.linkId ? `Linked to ${facility.name}` : 'No longer linked'} trailing={unlinkButton} />
      </RowGroup>
    </Card>
  );
};
