import {type FC} from 'react';
import {type ColorToken} from '@/theme/palettes';
import {mergeClasses} from '@/utils/mergeClasses';
import {Icon, type IconName} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export const IconButton: FC<IconButtonProps> = ({icon, label, onPress, tone, isDisabled, className}) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={mergeClasses('h-44 w-44 items-center justify-center rounded-md', className)}
  >
    <Icon name={icon} size={25} tone={tone} />
  </Touchable>
);
