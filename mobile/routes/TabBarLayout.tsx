import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {StackActions, useNavigation} from '@react-navigation/native';
import {type FC, type PropsWithChildren} from 'react';
import {TabBar, useTabBarHeight} from './TabBar';
import {type TabName} from './TabDefinition';

/** Shows the tab bar under a stack screen. The screen stays on the root stack, so that Back returns to whichever screen opened it. */
export const TabBarLayout: FC<PropsWithChildren<{selectedName: TabName}>> = ({selectedName, children}) => {
  const navigation = useNavigation();
  return (
    <BottomTabBarHeightContext value={useTabBarHeight()}>
      {children}
      <TabBar selectedName={selectedName} onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', {screen}))} />
    </BottomTabBarHeightContext>
  );
};
