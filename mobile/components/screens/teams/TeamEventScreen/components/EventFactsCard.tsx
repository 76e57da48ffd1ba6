import {useNavigation} from '@react-navigation/native';
import {formatEventStart, formatEventTitle, hasClockTime} from '@repside/contract/teamEvents';
import {VENUE_TIME_ZONE_LABELS} from '@repside/contract/teams';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {formatArrivalTime, isInOtherTimeZone, joinDetails} from '@/components/screens/teams/shared/teamText';
import {type TeamEvent} from '@/generated/types.gen';
import {openDirections} from '@/utils/device/openDirections';
import {formatVenueTime, getDeviceTimeZone} from '@/utils/displayTime';

function describeTime(event: TeamEvent): string {
  const {startAt, endAt, timeZone} = event;
  const isOtherTimeZone = isInOtherTimeZone(event);
  if (!hasClockTime(event)) return isOtherTimeZone ? `The venue is on ${VENUE_TIME_ZONE_LABELS[timeZone]} time` : '';
  const endTime = formatVenueTime(endAt, 'time', timeZone);
  return isOtherTimeZone ? joinDetails(`${formatVenueTime(startAt, 'time')} your time`, `ends ${endTime}`) : `Ends ${endTime}`;
}

export const EventFactsCard: FC<{event: TeamEvent; tournament: TeamEvent | null}> = ({event, tournament}) => {
  const navigation = useNavigation();
  const {locationName, locationAddress, arrivalMinutes} = event;
  const destination = locationAddress || locationName;
  return (
    <Card>
      <RowGroup>
        <ListRow icon="calendar-outline" title={formatEventStart(event, getDeviceTimeZone())} subtitle={describeTime(event)} />
        {arrivalMinutes > 0 && <ListRow icon="clock-fast" title={`Arrive by ${formatArrivalTime(event)}`} subtitle={`${arrivalMinutes} min early`} />}
        {destination !== '' && (
          <ListRow
            icon="map-marker-outline"
            title={locationName || locationAddress}
            subtitle={locationName && locationAddress}
            trailing={<TextLink label="Directions" onPress={() => openDirections(destination)} />}
          />
        )}
        {event.uniform !== '' && <ListRow icon="tshirt-crew-outline" title={event.uniform} subtitle="Uniform" />}
        {tournament && (
          <ListRow
            icon="trophy-outline"
            title={formatEventTitle(tournament)}
            subtitle="Tournament"
            onPress={() => navigation.navigate('TeamEvent', {eventId: tournament.id})}
          />
        )}
        {event.notes !== '' && (
          <View className="flex-row gap-12 py-10"><Icon name="note-text-outline" /><Typography selectable className="flex-1">{event.notes}</Typography></View>
        )}
      </RowGroup>
    </Card>
  );
};
