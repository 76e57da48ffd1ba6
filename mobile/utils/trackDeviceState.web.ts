import {onlineManager} from '@tanstack/react-query';

/** React Query follows the browser's online and visibility events itself, but always starts as online. */
export const trackDeviceState = (): void => onlineManager.setOnline(navigator.onLine);
