import {useSetAtom} from 'jotai';
import {type FC} from 'react';
import {useGoBack} from '@/hooks/useGoBack';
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
  const goBack = useGoBack();
  const setIsMenuOpen = useSetAtom(isSideMenuOpenAtom);
  return <IconButton {...KINDS[kind]} tone={tone} className="-ml-10" onPress={kind === 'menu' ? () => setIsMenuOpen(true) : goBack} />;
};
