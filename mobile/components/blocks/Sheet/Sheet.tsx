import {
  BottomSheetBackdrop, type BottomSheetBackdropProps, type BottomSheetBackgroundProps, BottomSheetModal, BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {type FC, type PropsWithChildren, useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useModalOverlay} from '@/hooks/useModalOverlay';
import {IconButton} from '../IconButton/IconButton';
import {Typography} from '../Typography/Typography';
import {IsInSheetContext} from './IsInSheetContext';

interface SheetProps {
  title: string;
  /** False for content that handles vertical drags itself. The handle always drags the sheet. */
  isContentDraggable?: boolean;
  onClose(): void;
}

const TOP_MARGIN = 40;

const Backdrop: FC<BottomSheetBackdropProps> = (props) => <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
const Background: FC<BottomSheetBackgroundProps> = ({style}) => <View style={style} className="rounded-t-lg border border-b-0 border-fill bg-card" />;
const Handle: FC = () => <View className="items-center py-8"><View className="h-4 w-40 rounded-full bg-fill" /></View>;

/** Open while mounted: `{isOpen && <Sheet onClose={() => setIsOpen(false)} />}`. Its children render in a portal, outside the screen's contexts. */
export const Sheet: FC<PropsWithChildren<SheetProps>> = ({title, isContentDraggable = true, onClose, children}) => {
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useModalOverlay(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);
  // The modal also reports a dismissal after it has been unmounted, when `onClose` could close the caller's next sheet.
  const handleDismiss = (): void => {
    if (modal.current) onClose();
  };
  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      topInset={insets.top + TOP_MARGIN}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} className="gap-15 px-20" style={{paddingBottom: insets.bottom + 20}}>
          <View className="flex-row items-center">
            <Typography role="heading" aria-level={2} variant="figure" className="flex-1">{title}</Typography>
            <IconButton icon="close" label="Close" tone="muted" className="-mr-10" onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};
