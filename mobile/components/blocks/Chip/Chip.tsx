import {type FC} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {Icon, type IconName} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

const SURFACES = {
  page: {selected: {classes: 'bg-ink', tone: 'card'}, unselected: {classes: 'bg-fill', tone: 'ink'}},
  hero: {selected: {classes: 'bg-white', tone: 'black'}, unselected: {classes: 'bg-[#ffffff26]', tone: 'white'}},
} as const;

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given for a chip that toggles; omitted for one that acts. */
  isSelected?: boolean;
  icon?: IconName;
  surface?: keyof typeof SURFACES;
}

export const Chip: FC<ChipProps> = ({label, onPress, isSelected, icon, surface = 'page'}) => {
  const {classes, tone} = SURFACES[surface][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable role={isSelected === undefined ? 'button' : 'checkbox'} aria-checked={isSelected} onPress={onPress} className="max-w-full justify-center">
      <View className={mergeClasses('min-h-36 min-w-44 flex-row items-center justify-center gap-6 rounded-full px-13', classes)}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Typography variant="label" tone={tone} className="shrink text-[14px]">{label}</Typography>
      </View>
    </Touchable>
  );
};
