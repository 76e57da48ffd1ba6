import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {QuickActions} from '@/components/blocks/QuickActions/QuickActions';

export const OwnerActions: FC<{facilityId: string}> = ({facilityId}) => {
  const {navigate} = useNavigation();
  return (
    <QuickActions
      actions={[
        {icon: 'calendar-check-outline', label: 'Bookings', onPress: () => navigate('Tabs', {screen: 'Bookings'})},
        {icon: 'clock-outline', label: 'Hours', onPress: () => navigate('FacilityHours', {facilityId})},
        {icon: 'calendar-lock-outline', label: 'Block time', onPress: () => navigate('BlockTime', {facilityId})},
        {icon: 'view-grid-outline', label: 'Spaces', onPress: () => navigate('FacilitySpaces', {facilityId})},
        {icon: 'whistle-outline', label: 'Trainers', onPress: () => navigate('FacilityTrainers', {facilityId})},
        {icon: 'email-fast-outline', label: 'Invites', onPress: () => navigate('Invites')},
      ]}
    />
  );
};
