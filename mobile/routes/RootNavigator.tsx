import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useQuery} from '@tanstack/react-query';
import {type FC, type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {PermissionSheet} from '@/components/blocks/PermissionSheet/PermissionSheet';
import {LaunchScreen} from '@/components/screens/common/LaunchScreen/LaunchScreen';
import {SideMenu} from '@/components/screens/common/SideMenu/SideMenu';
import {getAccountOptions} from '@/generated/@tanstack/react-query.gen';
import {AccountContext} from '@/hooks/useAccount';
import {useCredentials} from '@/hooks/useCredentials';
import {usePalette} from '@/hooks/usePalette';
import {usePushMessages} from '@/hooks/usePushMessages';
import {useRuntime} from '@/hooks/useRuntime';
import {canOpenScreen, getAccess, type StackParams} from './defineScreen';
import {createLinkingOptions} from './linking';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';
import {SCREENS} from './screens';
import {StackContainer} from './StackContainer';
import {TabBarLayout} from './TabBarLayout';
import {type TabName} from './TabDefinition';

const Stack = createNativeStackNavigator<StackParams>();

const DOCUMENT_TITLE = {formatter: () => 'Repside'};

const MemberOverlays: FC = () => {
  usePushMessages();
  return <SideMenu screens={SCREENS} />;
};

function renderScreenLayout(screen: ReactElement, tabName: TabName | undefined): ReactElement {
  const content = <ScreenErrorBoundary>{screen}</ScreenErrorBoundary>;
  return tabName ? <TabBarLayout selectedName={tabName}>{content}</TabBarLayout> : content;
}

export const RootNavigator: FC<PropsWithChildren> = ({children}) => {
  const {apiUrl} = useRuntime();
  const palette = usePalette();
  const isSignedIn = useCredentials() !== null;
  const accountQuery = useQuery({...getAccountOptions(), enabled: isSignedIn});
  const linking = useMemo(() => createLinkingOptions(apiUrl), [apiUrl]);
  const theme = useMemo(() => (
    {...DefaultTheme, colors: {...DefaultTheme.colors, background: palette.page, card: palette.card, border: palette.fill}}
  ), [palette]);

  const account = isSignedIn ? accountQuery.data : undefined;
  const isLaunching = isSignedIn && !account;
  const screens = SCREENS.filter((screen) => canOpenScreen(screen, getAccess(account)));
  return (
    <AccountContext value={account}>
      <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
        <BottomSheetModalProvider>
          <StackContainer>
            {/* `lastUnhandled` opens a deep link once its screen becomes available, such as after signing in. */}
            <Stack.Navigator UNSTABLE_routeNamesChangeBehavior="lastUnhandled" screenOptions={{headerShown: false}}>
              {screens.map(({name, component, tabName}) => (
                <Stack.Screen key={name} name={name} component={component} layout={(screen) => renderScreenLayout(screen.children, tabName)} />
              ))}
            </Stack.Navigator>
          </StackContainer>
          {account?.status === 'active' && <MemberOverlays />}
          <PermissionSheet />
          {children}
          {isLaunching && <LaunchScreen query={accountQuery} />}
        </BottomSheetModalProvider>
      </NavigationContainer>
    </AccountContext>
  );
};
