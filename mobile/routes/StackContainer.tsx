import {useAtomValue} from 'jotai';
import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useBackToStartScreen} from '@/hooks/useBackToStartScreen';
import {hasModalOverlayAtom} from '@/hooks/useModalOverlay';

/** Hides the screens from screen readers under a modal overlay. `aria-modal` covers only siblings on iOS, and Android ignores it. */
export const StackContainer: FC<PropsWithChildren> = ({children}) => {
  const isCovered = useAtomValue(hasModalOverlayAtom);
  useBackToStartScreen();
  return (
    <View collapsable={false} accessibilityElementsHidden={isCovered} importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'} className="flex-1">
      {children}
    </View>
  );
};
