import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While the calling overlay is mounted, Android's back button calls `onDismiss` instead of leaving the screen. */
export function useDismissKey(onDismiss: () => void): void {
  const dismissOverlay = useEffectEvent(onDismiss);
  // BackHandler calls its newest listener first, so subscribing again would put this overlay ahead of those opened over it.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
