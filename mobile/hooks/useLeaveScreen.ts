import {StackActions, useNavigation} from '@react-navigation/native';

/** Goes back, or to the start screen when a link opened this screen and it is the only one on the stack. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    const firstScreenName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstScreenName) navigation.dispatch(StackActions.replace(firstScreenName));
  };
}
