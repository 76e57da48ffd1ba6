import {type Sport, SPORT_LABELS} from '@repside/contract/sports';
import {type FC} from 'react';
import {SPORT_ICONS} from '@/utils/sportIcons';
import {ChoiceRow} from '../../ChoiceRow/ChoiceRow';

export const SportRow: FC<{sports: Sport[]; value: Sport | undefined; onChange(sport: Sport): void}> = ({sports, value, onChange}) => (
  <ChoiceRow
    label="Sport"
    choices={sports.map((sport) => ({value: sport, icon: SPORT_ICONS[sport], title: SPORT_LABELS[sport]}))}
    value={value}
    onChange={onChange}
    placeholder={{icon: 'whistle-outline', title: 'Choose a sport'}}
  />
);
