import {useAtom, useAtomValue} from 'jotai';
import {type FC, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {heroHeightAtom, toastAtom} from '@/utils/toasts';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

const KINDS = {
  success: {icon: 'check-circle', durationMs: 2500},
  error: {icon: 'alert-circle', durationMs: 7000},
  notice: {icon: 'bell-ring', durationMs: 5000},
} as const;

// Clears the page header's buttons and a two-line title.
const HEADER_HEIGHT = 56;

export const ToastHost: FC = () => {
  const [toast, setToast] = useAtom(toastAtom);
  const heroHeight = useAtomValue(heroHeightAtom);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(() => setToast(null), KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);
  if (!toast) return null;

  const handlePress = (): void => {
    setToast(null);
    toast.onPress?.();
  };
  return (
    <View role="status" className="absolute left-15 right-15 mt-8" style={{top: Math.max(insets.top + HEADER_HEIGHT, heroHeight)}}>
      <Touchable onPress={handlePress} className="flex-row items-center gap-10 rounded-md border border-muted bg-ink px-15 py-12 shadow-card">
        <Icon name={KINDS[toast.kind].icon} tone="card" />
        <View className="flex-1">
          <Typography variant="strong" tone="card">{toast.title}</Typography>
          {toast.text ? <Typography variant="caption" tone="card" numberOfLines={4}>{toast.text}</Typography> : null}
        </View>
      </Touchable>
    </View>
  );
};
