import './utils/intlPolyfills';
import './theme/theme.css';
import {Barlow_400Regular} from '@expo-google-fonts/barlow/400Regular';
import {Barlow_600SemiBold} from '@expo-google-fonts/barlow/600SemiBold';
import {BarlowCondensed_600SemiBold} from '@expo-google-fonts/barlow-condensed/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {useFonts} from 'expo-font';
import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './components/blocks/ToastHost/ToastHost';
import {RuntimeProvider} from './components/providers/RuntimeProvider/RuntimeProvider';
import {RootNavigator} from './routes/RootNavigator';
import {type RuntimeOptions} from './utils/createRuntime';

const FONTS = {Barlow_400Regular, Barlow_600SemiBold, BarlowCondensed_600SemiBold, ...MaterialCommunityIcons.font};

/** `children` are drawn over the app and can use its runtime. */
export const Root: FC<PropsWithChildren<RuntimeOptions>> = ({children, ...options}) => {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeProvider options={options}>
          <View className="flex-1 items-center bg-fill">
            <View className="w-full max-w-560 flex-1 overflow-hidden bg-page">
              {(areFontsLoaded || fontError) && <RootNavigator>{children}</RootNavigator>}
              <ToastHost />
            </View>
          </View>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
