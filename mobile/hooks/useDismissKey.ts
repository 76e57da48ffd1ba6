import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** While the calling overlay is mounted, Android's back button calls `onDismiss` instead of leaving the screen. */
export function useDismissKey(onDismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
