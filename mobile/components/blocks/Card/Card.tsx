import {type FC, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

interface CardProps {
  title?: string;
  /** Shown to the right of `title`: a caption, `Badge` or `TextLink`. */
  trailing?: ReactNode;
  /** A pressable card must not contain other controls. */
  onPress?(): void;
  className?: string;
}

export const Card: FC<PropsWithChildren<CardProps>> = ({title, trailing, onPress, className, children}) => {
  const classes = mergeClasses('gap-10 rounded-md bg-card p-15 shadow-card', className);
  const header = title !== undefined && (
    <View className="flex-row items-center justify-between gap-10">
      <Typography role="heading" aria-level={2} variant="heading" className="shrink">{title}</Typography>
      {trailing}
    </View>
  );
  if (onPress) return <Touchable onPress={onPress} className={classes}>{header}{children}</Touchable>;
  return <View className={classes}>{header}{children}</View>;
};
