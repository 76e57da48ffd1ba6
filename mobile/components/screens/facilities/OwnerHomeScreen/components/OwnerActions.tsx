import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {QuickActions} from '@/components/blocks/QuickActions/QuickActions';

export const OwnerActions: FC<{facilityId: string}> = ({facilityId}) => {
  const {navigate} = useNavigation();
  return (
    <QuickActions
      actions={[
        {icon: 'calendar-check-outline', label: 'Bookings', onPress: () => navigate('Tabs', {screen: 'Bookings'})},
        {icon: 'clock-outline', label: 'Availability', onPress: () => navigate('FacilityAvailability', {facilityId})},
        {icon: 'cash-multiple', label: 'Revenue', onPress: () => navigate('FacilityRevenue', {facilityId})},
        {icon: 'video-outline', label: 'Videos', onPress: () => navigate('MyVideos')},
        {icon: 'account-group-outline', label: 'Teams', onPress: () => navigate('TeamList')},
        {icon: 'email-fast-outline', label: 'Invites', onPress: () => navigate('Invites')},
      ]}
    />
  );
};
