import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {sortBy} from 'es-toolkit';
import {type FC} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useMember} from '@/hooks/useAccount';
import {TAB_ICONS, TAB_NAMES, type TabName} from './TabDefinition';
import {TABS} from './tabs';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export const TabNavigator: FC = () => {
  const {role} = useMember();
  const insets = useSafeAreaInsets();
  const tabs = sortBy(TABS.filter((tab) => tab.roles.includes(role)), [(tab) => TAB_NAMES.indexOf(tab.name)]);
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: route.name,
        tabBarIcon: ({focused}) => <Icon name={TAB_ICONS[route.name][focused ? 'selectedIcon' : 'icon']} size={25} tone={focused ? 'link' : 'muted'} />,
        tabBarLabel: ({focused}) => (
          <Typography variant="label" tone={focused ? 'link' : 'muted'} allowFontScaling={false} className="text-[12px]">{route.name}</Typography>
        ),
      })}
    >
      {tabs.map(({name, component}) => <Tab.Screen key={name} name={name} component={component} />)}
    </Tab.Navigator>
  );
};
