import {setStringAsync} from 'expo-clipboard';
import {showToast} from '@/utils/toasts';

export async function copyLink(url: string): Promise<void> {
  await setStringAsync(url);
  showToast({kind: 'success', title: 'Link copied'});
}
