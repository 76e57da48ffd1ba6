import {openURL} from 'expo-linking';
import {Platform} from 'react-native';

const DIRECTIONS_URL_PREFIX = Platform.select({android: 'geo:0,0?q=', default: 'https://maps.apple.com/?daddr='});

/** Hands `address` to the device's maps app. */
export async function openDirections(address: string): Promise<void> {
  await openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(address));
}
