import {Platform} from 'react-native';
import {openExternalUrl} from './openExternalUrl';

const DIRECTIONS_URL_PREFIX = Platform.select({android: 'geo:0,0?q=', default: 'https://maps.apple.com/?daddr='});

/** Hands `address` to the device's maps app. */
export async function openDirections(address: string): Promise<void> {
  await openExternalUrl(DIRECTIONS_URL_PREFIX + encodeURIComponent(address), 'This device has no maps app');
}
