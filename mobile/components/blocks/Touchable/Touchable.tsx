import {type FC} from 'react';
import {Pressable, type PressableProps} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';

/** The base of everything that can be tapped: a button role, a 44-point target and pressed feedback. */
export const Touchable: FC<PressableProps> = ({className, ...rest}) => (
  <Pressable role="button" className={mergeClasses('min-h-44 active:opacity-60', rest.disabled && 'opacity-40', className)} {...rest} />
);
