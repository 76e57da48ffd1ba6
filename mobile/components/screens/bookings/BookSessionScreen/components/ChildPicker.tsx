import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {AthletePicker} from '@/components/blocks/AthletePicker/AthletePicker';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipCarousel} from '@/components/blocks/ChipCarousel/ChipCarousel';
import {type BookingAthlete} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useOnItemAdded} from '@/hooks/useOnItemAdded';

interface ChildPickerProps {
  athletes: BookingAthlete[];
  value: string;
  onChange(athleteId: string): void;
}

/** Renders nothing for an athlete who books only for themselves. */
export const ChildPicker: FC<ChildPickerProps> = ({athletes, value, onChange}) => {
  const navigation = useNavigation();
  const member = useMember();
  useOnItemAdded(athletes, onChange);
  if (athletes.every(({id}) => id === member.id)) return null;
  return (
    <ChipCarousel>
      <AthletePicker athletes={athletes} value={value} onChange={onChange} />
      <Chip icon="plus" label="Add a child" onPress={() => navigation.navigate('AddChild')} />
    </ChipCarousel>
  );
};
