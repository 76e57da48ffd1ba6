import {useEffect} from 'react';
import {AppState} from 'react-native';
import {requestNotificationPermission, showSystemNotification, subscribeToNotificationTaps} from '@/utils/NotificationService/systemNotifications';
import {showToast} from '@/utils/toasts';
import {useOpenPath} from './useOpenPath';
import {useRuntime} from './useRuntime';

/** Shows each push as a banner in the foreground and as a system notification otherwise. A tap opens its screen. */
export function usePushMessages(): void {
  const {pushGateway} = useRuntime();
  const openPath = useOpenPath();

  useEffect(() => subscribeToNotificationTaps(openPath), [openPath]);

  useEffect(() => {
    void pushGateway?.register().then(requestNotificationPermission);
  }, [pushGateway]);

  useEffect(() => pushGateway?.onMessage((message) => {
    if (AppState.currentState === 'active') showToast({kind: 'notice', ...message, onPress: () => openPath(message.path)});
    else void showSystemNotification(message);
  }), [pushGateway, openPath]);
}
