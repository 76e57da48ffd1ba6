import {type FC} from 'react';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';

const VARIANTS = {
  row: {boxClasses: 'flex-row items-center gap-15 px-20', textClasses: 'shrink text-[16px]', iconTone: 'link', textTone: 'ink'},
  tile: {boxClasses: 'min-w-60 grow items-center gap-2 py-8', textClasses: 'text-[13px]', iconTone: 'ink', textTone: 'ink'},
  quiet: {boxClasses: 'grow flex-row items-center justify-center gap-8', textClasses: 'text-[15px]', iconTone: 'muted', textTone: 'muted'},
} as const;

export interface MenuLinkProps {
  variant: keyof typeof VARIANTS;
  label: string;
  icon: IconName;
  onPress(): void;
}

export const MenuLink: FC<MenuLinkProps> = ({variant, label, icon, onPress}) => {
  const {boxClasses, textClasses, iconTone, textTone} = VARIANTS[variant];
  return (
    <Touchable onPress={onPress} className={boxClasses}>
      <Icon name={icon} tone={iconTone} />
      <Typography variant="strong" tone={textTone} className={textClasses}>{label}</Typography>
    </Touchable>
  );
};
