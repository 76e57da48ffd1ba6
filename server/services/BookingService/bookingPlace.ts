import {type BookingRequest} from '@repside/contract/inputs/bookings';
import {getFirstName} from '@repside/contract/people';
import {formatCount} from '@repside/contract/text';
import {type BookingRow} from '#server/db/schema/bookings';
import {createFieldError} from '#server/RequestError';
import {calculateDistanceMi, findAddressZip} from '#server/rules/addresses';
import {type ServerContext} from '#server/ServerContext';
import {listTrainingLocations} from '#server/services/AvailabilityService/trainingLocations';
import {type Trainer} from '#server/services/TrainerService/listedTrainers';
import {type BookingAthlete} from './bookingAthletes';

type PlaceChoice = Pick<BookingRequest, 'locationId' | 'address'>;
type PlaceColumns = Pick<BookingRow, 'locationId' | 'locationName' | 'locationAddress' | 'isOwnAddress' | 'facilityId'>;

function assertWithinTravelRadius({zipTable}: ServerContext, trainer: Trainer, address: string): void {
  const trainerName = getFirstName(trainer.name);
  const zip = findAddressZip(address, zipTable);
  if (!zip) throw createFieldError('address', `Add the ZIP code at the end, so we can check that ${trainerName} travels there`);
  const record = zipTable.get(zip);
  if (!record) throw createFieldError('address', `We couldn’t find the ZIP code ${zip}`);
  const distanceMi = calculateDistanceMi(trainer, record);
  if (distanceMi <= trainer.travelRadiusMi) return;
  const distance = formatCount(Math.ceil(distanceMi), 'mile');
  throw createFieldError('address', `${record.city}, ${record.state} ${zip} is ${distance} from ${trainerName}, who travels up to ${trainer.travelRadiusMi}`);
}

/** Throws a field error unless `athlete` can train with `trainer` at the chosen place. */
export async function buildPlaceColumns(context: ServerContext, trainer: Trainer, athlete: BookingAthlete, choice: PlaceChoice): Promise<PlaceColumns> {
  const {locationId, address} = choice;
  if (locationId === null) {
    if (!athlete.canUseAddress) throw createFieldError('locationId', 'Choose one of the trainer’s places. A parent can book another address.');
    assertWithinTravelRadius(context, trainer, address);
    return {locationId, locationName: address, locationAddress: address, isOwnAddress: true, facilityId: null};
  }
  const location = (await listTrainingLocations(context, trainer.id)).find(({id}) => id === locationId);
  if (!location) throw createFieldError('locationId', 'Choose a place');
  return {locationId, locationName: location.name, locationAddress: location.address, isOwnAddress: false, facilityId: location.facilityId};
}
