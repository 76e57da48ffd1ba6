import {NavigationContainerRefContext, StackActions} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** A screen opened by a link can be alone on the stack. Android's back button then opens the start screen instead of closing the app. */
export function useBackToStartScreen(): void {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (Platform.OS !== 'android' || !navigation) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const state = navigation.getRootState();
      const startScreenName = state?.routeNames[0];
      if (!startScreenName || navigation.canGoBack() || state.routes[0]?.name === startScreenName) return false;
      navigation.dispatch(StackActions.replace(startScreenName));
      return true;
    });
    return () => subscription.remove();
  }, [navigation]);
}
