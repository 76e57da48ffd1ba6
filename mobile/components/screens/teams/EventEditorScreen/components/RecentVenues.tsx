import {useStore} from '@tanstack/react-form';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipCarousel} from '@/components/blocks/ChipCarousel/ChipCarousel';
import {listTeamVenuesOptions} from '@/generated/@tanstack/react-query.gen';
import {type TeamVenue} from '@/generated/types.gen';
import {type EventFormApi} from '../useEventForm';

/** Fills in the place, address and time zone of a venue that the team has used. */
export const RecentVenues: FC<{teamId: string; form: EventFormApi}> = ({teamId, form}) => {
  const {data: venues = []} = useQuery(listTeamVenuesOptions({path: {id: teamId}}));
  const selectedName = useStore(form.store, (state) => state.values.locationName);
  if (venues.length === 0) return null;

  const selectVenue = (venue: TeamVenue): void => {
    form.setFieldValue('locationName', venue.locationName);
    form.setFieldValue('locationAddress', venue.locationAddress);
    form.setFieldValue('timeZone', venue.timeZone);
  };

  return (
    <ChipCarousel>
      {venues.map((venue) => (
        <Chip key={venue.locationName} label={venue.locationName} isSelected={venue.locationName === selectedName} onPress={() => selectVenue(venue)} />
      ))}
    </ChipCarousel>
  );
};
