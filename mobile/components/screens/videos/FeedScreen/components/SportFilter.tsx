import {type Sport, SPORT_LABELS} from '@repside/contract/sports';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {SPORT_ICONS, SPORT_OPTIONS} from '@/utils/sportIcons';

interface SportFilterProps {
  /** Undefined shows all sports. */
  value: Sport | undefined;
  onChange(sport: Sport | undefined): void;
}

export const SportFilter: FC<SportFilterProps> = ({value, onChange}) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectSport = (sport: Sport | undefined): void => {
    setIsOpen(false);
    onChange(sport);
  };
  return (
    <>
      <Chip surface="hero" icon={value ? SPORT_ICONS[value] : 'tune-variant'} label={value ? SPORT_LABELS[value] : 'All sports'} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Choose a sport" onClose={() => setIsOpen(false)}>
          <View className="flex-row flex-wrap gap-x-6">
            <Chip label="All sports" isSelected={!value} onPress={() => selectSport(undefined)} />
            {SPORT_OPTIONS.map((option) => (
              <Chip key={option.value} {...option} isSelected={option.value === value} onPress={() => selectSport(option.value)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};
