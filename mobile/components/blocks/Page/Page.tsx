import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type FC, type PropsWithChildren, type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {OfflineBanner} from '../OfflineBanner/OfflineBanner';
import {PageHeader, type PageHeaderProps} from './components/PageHeader';

export interface PageProps extends PageHeaderProps {
  /** Pinned above the keyboard and the home bar: the screen's main button. */
  footer?: ReactNode;
}

/** The frame of every screen. Its child is usually a `ScrollArea` or a `PagedList`. */
export const Page: FC<PropsWithChildren<PageProps>> = ({footer, children, ...header}) => {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} className="flex-1 bg-page">
      <PageHeader leading={isTab ? 'menu' : 'back'} {...header} />
      <OfflineBanner />
      <View className="flex-1">{children}</View>
      {footer ? <View className="gap-10 border-t border-fill bg-card px-15 py-12">{footer}</View> : null}
      <View className={footer ? 'bg-card' : 'bg-page'} style={{height: bottomInset}} />
    </KeyboardAvoidingView>
  );
};
