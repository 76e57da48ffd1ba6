import {StackActions, useNavigation} from '@react-navigation/native';

/** Leaves the screen. One opened by a link can be alone on the stack, and is then replaced by the start screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const startScreenName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (startScreenName) navigation.dispatch(StackActions.replace(startScreenName));
  };
}
