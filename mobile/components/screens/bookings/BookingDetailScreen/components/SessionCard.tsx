import {useNavigation} from '@react-navigation/native';
import {getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {type BookingDetail} from '@/generated/types.gen';
import {formatLocation} from '@/utils/bookingText';
import {addToCalendar} from '@/utils/device/addToCalendar';
import {openDirections} from '@/utils/device/openDirections';

export const SessionCard: FC<{booking: BookingDetail}> = ({booking}) => {
  const navigation = useNavigation();
  const {locationName, locationAddress, facilityId, note} = booking;
  const calendarExport = useMutation({mutationFn: addToCalendar, meta: {skipRefresh: true}});
  const calendarEntry = {
    ...booking,
    title: `${getFirstName(booking.athleteName)}: training with ${booking.trainerName}`,
    location: uniq([locationName, locationAddress]).join(', '),
  };
  return (
    <Card>
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          title={formatLocation(booking)}
          subtitle={locationAddress === locationName ? undefined : locationAddress}
          trailing={locationAddress !== '' && <TextLink label="Directions" onPress={() => openDirections(locationAddress)} />}
        />
        {facilityId !== null && <ListRow icon="stadium-outline" title="About this facility" onPress={() => navigation.navigate('FacilityPage', {facilityId})} />}
        {note !== '' && <ListRow icon="note-text-outline" title="Note" subtitle={note} />}
        {booking.status === 'confirmed' && <ListRow icon="calendar-plus" title="Add to calendar" onPress={() => calendarExport.mutate(calendarEntry)} />}
        {booking.actions.includes('propose_move') && (
          <ListRow icon="calendar-sync-outline" title="Propose another time" onPress={() => navigation.navigate('MoveBooking', {bookingId: booking.id})} />
        )}
      </RowGroup>
    </Card>
  );
};
