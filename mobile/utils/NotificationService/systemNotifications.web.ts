import {type PushMessage} from '@repside/contract/events';

const TAP_EVENT = 'repside-notification-tap';

// Safari on iOS has no Notification API outside installed web apps.
const isSupported = (): boolean => 'Notification' in window;

export async function requestNotificationPermission(): Promise<void> {
  if (isSupported()) await Notification.requestPermission();
}

export async function showSystemNotification({title, text, path}: PushMessage): Promise<void> {
  if (!isSupported() || Notification.permission !== 'granted') return;
  new Notification(title, {body: text}).onclick = () => {
    window.focus();
    window.dispatchEvent(new CustomEvent(TAP_EVENT, {detail: path}));
  };
}

export function subscribeToNotificationTaps(onTap: (path: string) => void): () => void {
  const handleTap = (event: Event): void => onTap((event as CustomEvent<string>).detail);
  window.addEventListener(TAP_EVENT, handleTap);
  return () => window.removeEventListener(TAP_EVENT, handleTap);
}
