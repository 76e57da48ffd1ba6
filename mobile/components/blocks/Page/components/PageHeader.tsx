import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {useSetAtom} from 'jotai';
import {type FC, type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HERO_GRADIENT} from '@/theme/palettes';
import {mergeClasses} from '@/utils/mergeClasses';
import {heroHeightAtom} from '@/utils/toasts';
import {Gradient} from '../../Gradient/Gradient';
import {NavigationButton, type NavigationButtonKind} from '../../NavigationButton/NavigationButton';
import {Typography} from '../../Typography/Typography';

export interface PageHeaderProps {
  /** A string, or an element that fills the title's position. */
  title?: ReactNode;
  /** Defaults to `menu` on a tab and to `back` elsewhere. */
  leading?: NavigationButtonKind | 'none';
  /** `IconButton`s to the right of the title. */
  actions?: ReactNode;
  /** Draws the header on the brand gradient. Use the tones `white` and `hero-muted` on it. */
  isHero?: boolean;
  /** Pinned under the title: a search field, tabs or a profile summary. */
  subheader?: ReactNode;
}

export const PageHeader: FC<PageHeaderProps> = ({title, leading = 'none', actions, isHero, subheader}) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  const setHeroHeight = useSetAtom(heroHeightAtom);
  useEffect(() => {
    if (!isHero || !isFocused) return undefined;
    setHeroHeight(height);
    return () => setHeroHeight(0);
  }, [isHero, isFocused, height, setHeroHeight]);
  const tone = isHero ? 'white' : 'ink';
  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      className={mergeClasses('gap-5 px-15', isHero ? 'bg-black pb-12' : 'bg-page')}
      style={{paddingTop: insets.top + 10}}
    >
      {isFocused && <StatusBar style={isHero ? 'light' : 'auto'} />}
      {isHero && <Gradient colors={HERO_GRADIENT} />}
      <View className="min-h-44 flex-row items-center">
        {leading !== 'none' && <NavigationButton kind={leading} tone={tone} />}
        <View className="flex-1">
          {typeof title === 'string' ? <Typography role="heading" variant="title" tone={tone} numberOfLines={2}>{title}</Typography> : title}
        </View>
        {actions ? <View className="-mr-10 flex-row items-center">{actions}</View> : null}
      </View>
      {subheader}
    </View>
  );
};
