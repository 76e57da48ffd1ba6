import {type Coordinates} from '@repside/contract/geo';
import {CONSENT_AGE} from '@repside/contract/people';
import {getAge} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildZipPlace, type Place} from '#server/services/PlaceService/Place';
import {findNearestZip} from '#server/services/PlaceService/placeIndex';
import {requireZip} from '#server/services/PlaceService/requireZip';
import {requirePlace} from '#server/services/PlaceService/resolvePlace';

export type SearchArea = Partial<Coordinates> & {place?: string};

function findDevicePlace({lat, lng}: SearchArea): Place | undefined {
  if (lat === undefined || lng === undefined) return undefined;
  const nearestZip = findNearestZip({lat, lng});
  return nearestZip && {...buildZipPlace(nearestZip), centre: {lat, lng}};
}

/** Prefers the typed place, then the device's position, then the profile ZIP. The position of a child under 13 is ignored. */
export function resolveSearchPlace(context: ServerContext, viewer: Viewer, area: SearchArea): Place {
  if (area.place !== undefined) return requirePlace(context, area.place);
  const devicePlace = getAge(viewer, context.clock.now()) >= CONSENT_AGE ? findDevicePlace(area) : undefined;
  return devicePlace ?? buildZipPlace(requireZip(context, viewer.zip));
}
