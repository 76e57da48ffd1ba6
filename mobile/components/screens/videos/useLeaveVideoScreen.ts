import {useRoute} from '@react-navigation/native';
import {useGoBack} from '@/hooks/useGoBack';

/** Returns a function that leaves a screen whose content was just reported or blocked. The feed stays, and moves on to the next video. */
export function useLeaveVideoScreen(): () => void {
  const goBack = useGoBack();
  const routeName: string = useRoute().name;
  return () => {
    if (routeName !== 'Feed') goBack();
  };
}
