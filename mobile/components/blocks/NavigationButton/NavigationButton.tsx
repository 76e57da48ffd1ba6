import {StackActions, useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {type FC} from 'react';
import {type ColorToken} from '@/theme/palettes';
import {isSideMenuOpenAtom} from '@/utils/sideMenuAtom';
import {IconButton} from '../IconButton/IconButton';

const KINDS = {
  menu: {icon: 'menu', label: 'Open menu'},
  back: {icon: 'chevron-left', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
} as const;

export type NavigationButtonKind = keyof typeof KINDS;

export const NavigationButton: FC<{kind: NavigationButtonKind; tone: ColorToken}> = ({kind, tone}) => {
  const navigation = useNavigation();
  const setIsMenuOpen = useSetAtom(isSideMenuOpenAtom);
  const handlePress = (): void => {
    const firstScreenName = navigation.getState()?.routeNames[0];
    if (kind === 'menu') setIsMenuOpen(true);
    else if (navigation.canGoBack()) navigation.goBack();
    // A screen opened by a link can be the only one on the stack.
    else if (firstScreenName) navigation.dispatch(StackActions.replace(firstScreenName));
  };
  return <IconButton {...KINDS[kind]} tone={tone} className="-ml-10" onPress={handlePress} />;
};
