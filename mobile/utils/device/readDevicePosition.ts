import {type Coordinates} from '@repside/contract/geo';
import {round, withTimeout} from 'es-toolkit';
import {Accuracy, getCurrentPositionAsync, getForegroundPermissionsAsync, PermissionStatus, requestForegroundPermissionsAsync} from 'expo-location';

const TIMEOUT_MS = 10_000;
/** About 0.7 miles: enough to search, and too coarse to identify a home. */
const DECIMAL_PLACES = 2;

/** Null when permission is denied, location services are off or no fix arrives in time. */
export async function readDevicePosition({canAskAgain}: {canAskAgain: boolean}): Promise<Coordinates | null> {
  try {
    const current = await getForegroundPermissionsAsync();
    const {granted} = canAskAgain || current.status === PermissionStatus.UNDETERMINED ? await requestForegroundPermissionsAsync() : current;
    if (!granted) return null;
    const {coords} = await withTimeout(() => getCurrentPositionAsync({accuracy: Accuracy.Low, mayShowUserSettingsDialog: canAskAgain}), TIMEOUT_MS);
    return {lat: round(coords.latitude, DECIMAL_PLACES), lng: round(coords.longitude, DECIMAL_PLACES)};
  } catch {
    return null;
  }
}
