import {type FC, type ReactNode} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {Icon, type IconName} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** For example an `Avatar`, in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?(): void;
  className?: string;
}

export const ListRow: FC<ListRowProps> = ({title, subtitle, icon, leading, trailing, isSelected, onPress, className}) => {
  const classes = mergeClasses('min-h-48 flex-row items-center gap-12 py-10', className);
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View className="flex-1">
        <Typography variant="strong">{title}</Typography>
        {subtitle ? <Typography variant="caption">{subtitle}</Typography> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={classes}>{content}</View>;
  if (isSelected === undefined) {
    return <Touchable onPress={() => onPress()} className={classes}>{content}{!trailing && <Icon name="chevron-right" tone="muted" />}</Touchable>;
  }
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()} className={classes}>
      {content}
      <Icon name={isSelected ? 'check-circle' : 'circle-outline'} tone={isSelected ? 'link' : 'muted'} />
    </Touchable>
  );
};
