import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {type FC, type PropsWithChildren, type ReactNode, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {NavigationButton} from '@/components/blocks/NavigationButton/NavigationButton';
import {OfflineBanner} from '@/components/blocks/OfflineBanner/OfflineBanner';
import {PullToRefresh} from '@/components/blocks/PullToRefresh/PullToRefresh';
import {Typography} from '@/components/blocks/Typography/Typography';
import {HERO_GRADIENT} from '@/theme/palettes';

interface ProfileFrameProps {
  title: string | undefined;
  actions: ReactNode;
  summary: ReactNode;
  footer: ReactNode;
}

const BAR_HEIGHT = 59;
const COLLAPSE_OFFSET = 15;

/** Like `Page`, but its hero scrolls away under a bar that then shows `title`. */
export const ProfileFrame: FC<PropsWithChildren<ProfileFrameProps>> = ({title, actions, summary, footer, children}) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View className="flex-1 bg-page">
      {isFocused && <StatusBar style="light" />}
      {/* Shows above the hero while iOS overscrolls. */}
      <View className="absolute left-0 right-0 top-0 h-300" style={{backgroundColor: HERO_GRADIENT[0]}} />
      <View className="absolute left-0 right-0 top-0 z-10 flex-row items-center pb-5 pl-15 pr-5" style={{paddingTop: insets.top + 10}}>
        {isCollapsed && <Gradient colors={HERO_GRADIENT} />}
        <NavigationButton kind="back" tone="white" />
        <Typography variant="figure" tone="white" numberOfLines={1} className="flex-1">{isCollapsed ? title : ''}</Typography>
        {actions}
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        refreshControl={<PullToRefresh progressViewOffset={insets.top} />}
        contentContainerClassName="grow bg-page"
      >
        <View className="bg-black px-15 pb-15" style={{paddingTop: insets.top + BAR_HEIGHT}}>
          <Gradient colors={HERO_GRADIENT} />
          {summary}
        </View>
        <OfflineBanner />
        <View className="gap-10 p-15">{children}</View>
      </ScrollView>
      {footer ? <View className="border-t border-fill bg-card px-15 pt-12" style={{paddingBottom: insets.bottom + 12}}>{footer}</View> : null}
    </View>
  );
};
