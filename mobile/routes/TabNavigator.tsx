import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {type FC} from 'react';
import {useMember} from '@/hooks/useAccount';
import {listRoleTabs} from './listRoleTabs';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';
import {TabBar} from './TabBar';
import {type TabName} from './TabDefinition';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export const TabNavigator: FC = () => {
  const {role} = useMember();
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={(screen) => <ScreenErrorBoundary>{screen.children}</ScreenErrorBoundary>}
      tabBar={({state, navigation}) => (
        <TabBar selectedName={state.routeNames[state.index]} onSelect={(name) => navigation.navigate(name, undefined, {merge: true})} />
      )}
    >
      {listRoleTabs(role).map(({name, component}) => <Tab.Screen key={name} name={name} component={component} />)}
    </Tab.Navigator>
  );
};
