import {useAtom} from 'jotai';
import {type FC, type PropsWithChildren, useEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useModalOverlay} from '@/hooks/useModalOverlay';
import {type ScreenDefinition} from '@/routes/defineScreen';
import {isSideMenuOpenAtom} from '@/utils/sideMenuAtom';
import {MenuContent} from './components/MenuContent';

const PANEL_WIDTH = 276;
const TIMING = {duration: 200};

const SlidingPanel: FC<PropsWithChildren<{onClose(): void}>> = ({onClose, children}) => {
  const progress = useSharedValue(0);
  const panelStyle = useAnimatedStyle(() => ({flex: 1, width: PANEL_WIDTH, transform: [{translateX: (progress.get() - 1) * PANEL_WIDTH}]}));
  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.get() / 2}));
  const slideOut = (): void => progress.set(withTiming(0, TIMING, () => scheduleOnRN(onClose)));
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
  useModalOverlay(slideOut);
  return (
    <View role="dialog" aria-modal aria-label="Menu" onAccessibilityEscape={slideOut} style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable role="button" aria-label="Close menu" className="flex-1 bg-black" onPress={slideOut} />
      </Animated.View>
      <Animated.View style={panelStyle}>{children}</Animated.View>
    </View>
  );
};

export const SideMenu: FC<{screens: ScreenDefinition[]}> = ({screens}) => {
  const [isOpen, setIsOpen] = useAtom(isSideMenuOpenAtom);
  const closeMenu = (): void => setIsOpen(false);
  // The atom outlives a sign-in.
  useEffect(() => () => setIsOpen(false), [setIsOpen]);
  return isOpen && <SlidingPanel onClose={closeMenu}><MenuContent screens={screens} onSelect={closeMenu} /></SlidingPanel>;
};
