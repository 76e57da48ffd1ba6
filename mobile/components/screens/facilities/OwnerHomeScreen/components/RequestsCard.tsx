import {useNavigation} from '@react-navigation/native';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilityOverview} from '@/generated/types.gen';

export const RequestsCard: FC<{overview: FacilityOverview}> = ({overview: {facility, setup}}) => {
  const navigation = useNavigation();
  return (
    <Touchable
      className="flex-row items-center gap-10 rounded-md bg-waiting-tint px-15 py-5"
      onPress={() => navigation.navigate('FacilityTrainers', {facilityId: facility.id})}
    >
      <Icon name="account-clock-outline" tone="waiting" />
      <Typography variant="strong" tone="waiting" className="flex-1">{formatCount(setup.requestCount, 'trainer asks', 'trainers ask')} to join</Typography>
      <Icon name="chevron-right" tone="waiting" />
    </Touchable>
  );
};
