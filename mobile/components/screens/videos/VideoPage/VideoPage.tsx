import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {type FC, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NavigationButton, type NavigationButtonKind} from '@/components/blocks/NavigationButton/NavigationButton';
import {OfflineBanner} from '@/components/blocks/OfflineBanner/OfflineBanner';
import {Scrim} from '@/components/blocks/Scrim/Scrim';
import {Typography} from '@/components/blocks/Typography/Typography';
import {OVERLAY_STYLES} from '../overlayStyles';

interface VideoPageProps {
  title: string;
  leading: NavigationButtonKind;
  actions?: ReactNode;
  /** Floats under the header. */
  notice?: ReactNode;
}

/** The frame of a full-screen player: black in both colour schemes, with the header floating over `children`. */
export const VideoPage: FC<PropsWithChildren<VideoPageProps>> = ({title, leading, actions, notice, children}) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-black">
      {isFocused && <StatusBar style="light" />}
      <View className="absolute left-0 right-0 top-0 z-10" style={OVERLAY_STYLES.passThrough}>
        <View className="absolute left-0 right-0 top-0" style={{height: insets.top + 100, pointerEvents: 'none'}}><Scrim edge="top" /></View>
        <View className="min-h-44 flex-row items-center px-15" style={{marginTop: insets.top + 10}}>
          <NavigationButton kind={leading} tone="white" />
          <Typography role="heading" variant="title" tone="white" numberOfLines={1} maxFontSizeMultiplier={1.3} className="flex-1">{title}</Typography>
          {actions}
        </View>
        <OfflineBanner />
        <View className="items-center" style={OVERLAY_STYLES.passThrough}>{notice}</View>
      </View>
      {children}
    </View>
  );
};
