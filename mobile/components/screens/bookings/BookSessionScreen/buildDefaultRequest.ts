import {type BookingRequest} from '@repside/contract/inputs/bookings';
import {calculatePriceCents, SESSION_MINUTES} from '@repside/contract/money';
import {type BookingForm} from '@/generated/types.gen';

/** Choices made before the screen opened: by a link, or by the booking being repeated. */
export interface BookingPreset {
  athleteId?: string;
  sport?: string | null;
  minutes?: number;
  date?: string;
  startAt?: string;
  locationId?: string | null;
  facilityId?: string;
  address?: string;
}

/** Takes each value of `preset` that is still on offer, and otherwise the first option. */
export function buildDefaultRequest({trainer, athletes, locations}: BookingForm, preset: BookingPreset): BookingRequest {
  const minutes = SESSION_MINUTES.find((option) => option === preset.minutes) ?? SESSION_MINUTES[0];
  const presetLocation = locations.find(({id, facilityId}) => id === preset.locationId || facilityId === preset.facilityId);
  // A location that is not a facility offers every start that search and the profile show.
  const defaultLocation = locations.find(({facilityId}) => facilityId === null) ?? locations[0];
  const location = presetLocation ?? (preset.address ? undefined : defaultLocation);
  return {
    trainerId: trainer.id,
    athleteId: (athletes.find(({id}) => id === preset.athleteId) ?? athletes[0])?.id ?? '',
    sport: trainer.sports.find((sport) => sport === preset.sport) ?? trainer.sports[0],
    minutes,
    startAt: preset.startAt ?? '',
    locationId: location?.id ?? null,
    address: location ? '' : preset.address ?? '',
    note: '',
    cardId: null,
    priceCents: calculatePriceCents(trainer.hourlyRateCents, minutes),
  };
}
