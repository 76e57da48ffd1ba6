import {setStringAsync} from 'expo-clipboard';
import {showToast} from '@/utils/toasts';

export async function shareText(message: string): Promise<void> {
  await setStringAsync(message);
  showToast({kind: 'success', title: 'Copied. Paste it anywhere to share.'});
}

export async function exportTextFile(fileName: string, content: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
