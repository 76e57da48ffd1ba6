import {delay} from 'es-toolkit';
import {DeviceError} from '@/utils/requestErrors';

const POLL_INTERVAL_MS = 200;

export async function openProcessorPage(fetchUrl: () => Promise<string>): Promise<void> {
  // Opened before `fetchUrl` resolves, because browsers allow popups only during a user gesture.
  const popup = window.open('', '_blank', 'popup,width=460,height=720');
  if (!popup) throw new DeviceError('Allow pop-ups for Repside, then try again');
  try {
    popup.location.href = await fetchUrl();
  } catch (error) {
    popup.close();
    throw error;
  }
  while (!popup.closed) await delay(POLL_INTERVAL_MS);
}
