import {type FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {usePalette} from '@/hooks/usePalette';
import {mergeClasses} from '@/utils/mergeClasses';
import {Icon, type IconName} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

const VARIANTS = {
  primary: {classes: 'bg-accent', tone: 'white'},
  secondary: {classes: 'bg-fill', tone: 'ink'},
  quiet: {classes: 'min-h-44', tone: 'link'},
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** One `primary` per screen. Destructive actions are `quiet`, followed by a `ConfirmSheet`. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  className?: string;
}

export const Button: FC<ButtonProps> = ({label, onPress, variant = 'primary', icon, isDisabled, isPending, className}) => {
  const palette = usePalette();
  const {classes, tone} = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={mergeClasses('min-h-48 flex-row items-center justify-center gap-8 rounded-md px-15 py-10', classes, className)}
    >
      {isPending ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <Typography variant="strong" tone={tone} className="shrink text-center text-[16px]">{label}</Typography>
    </Touchable>
  );
};
