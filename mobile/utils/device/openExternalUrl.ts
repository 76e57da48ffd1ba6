import {openURL} from 'expo-linking';
import {showToast} from '@/utils/toasts';

/** Hands `url` to another app, and shows `failureMessage` when the device has none for it. */
export async function openExternalUrl(url: string, failureMessage: string): Promise<void> {
  try {
    await openURL(url);
  } catch {
    showToast({kind: 'error', title: failureMessage});
  }
}
