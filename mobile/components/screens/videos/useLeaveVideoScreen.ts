import {useNavigation, useRoute} from '@react-navigation/native';

/** Returns a function that leaves a screen whose content was just reported or blocked. The feed stays, and moves on to the next video. */
export function useLeaveVideoScreen(): () => void {
  const navigation = useNavigation();
  const routeName: string = useRoute().name;
  return () => {
    if (routeName !== 'Feed' && navigation.canGoBack()) navigation.goBack();
  };
}
