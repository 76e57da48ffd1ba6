import {getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {View} from 'react-native';
import {type HouseholdAthlete} from '@/generated/types.gen';
import {Chip} from '../Chip/Chip';
import {Typography} from '../Typography/Typography';

interface AthletePickerProps {
  athletes: HouseholdAthlete[];
  value: string | undefined;
  onChange(athleteId: string): void;
}

export const AthletePicker: FC<AthletePickerProps> = ({athletes, value, onChange}) => (
  <View role="group" aria-label="Athlete" className="flex-row flex-wrap items-center gap-x-6">
    <Typography tone="muted">For</Typography>
    {athletes.map(({id, name, age}) => <Chip key={id} label={`${getFirstName(name)}, ${age}`} isSelected={id === value} onPress={() => onChange(id)} />)}
  </View>
);
