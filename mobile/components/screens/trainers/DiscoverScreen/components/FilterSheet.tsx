import {type TrainerFilters, trainerFiltersSchema} from '@repside/contract/inputs/trainerFilters';
import {FREE_TIME_DAY_COUNT} from '@repside/contract/trainers';
import {revalidateLogic, useForm, useStore} from '@tanstack/react-form';
import {range} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {type z} from 'zod';
import {Button} from '@/components/blocks/Button/Button';
import {DollarField} from '@/components/blocks/DollarField/DollarField';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {bindField} from '@/hooks/useRequestForm';
import {SPORT_OPTIONS} from '@/utils/sportIcons';
import {formatShortTime} from '@/utils/weeklyHours';
import {buildSpecialtyOptions, GENDER_OPTIONS} from '../../trainerOptions';
import {listSportSpecialties, retainSpecialty} from '../activeFilters';
import {OptionalChipRow} from './OptionalChipRow';
import {WeekdayField} from './WeekdayField';

const buildHourOptions = (hours: number[]): {value: number | undefined; label: string}[] =>
  [{value: undefined, label: 'Any time'}, ...hours.map((hour) => ({value: hour * 60, label: formatShortTime(hour * 60)}))];

const START_OPTIONS = buildHourOptions(range(5, 23));
const END_OPTIONS = buildHourOptions(range(6, 24));

export const FilterSheet: FC<{filters: TrainerFilters; onApply(filters: TrainerFilters): void; onClose(): void}> = ({filters, onApply, onClose}) => {
  const form = useForm({
    defaultValues: filters,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {onDynamic: trainerFiltersSchema as z.ZodType<TrainerFilters, TrainerFilters>},
    onSubmit: ({value}) => onApply(value),
  });
  const sport = useStore(form.store, (state) => state.values.sport);
  return (
    <Sheet title="Filters" onClose={onClose}>
      <form.Field name="sport" listeners={{onChange: ({value}) => form.setFieldValue('specialty', (specialty) => retainSpecialty(specialty, value))}}>
        {(field) => <OptionalChipRow label="Sport" options={SPORT_OPTIONS} {...bindField(field)} />}
      </form.Field>
      <form.Field name="specialty">
        {(field) => <OptionalChipRow key={sport} label="Specialty" options={buildSpecialtyOptions(listSportSpecialties(sport))} {...bindField(field)} />}
      </form.Field>
      <form.Field name="weekdays">{(field) => <WeekdayField label={`Free in the next ${FREE_TIME_DAY_COUNT} days on`} {...bindField(field)} />}</form.Field>
      <View className="flex-row gap-10">
        <form.Field name="startMinute">
          {(field) => <SelectField label="From" layout="chips" options={START_OPTIONS} className="flex-1" {...bindField(field)} />}
        </form.Field>
        <form.Field name="endMinute">
          {(field) => <SelectField label="Until" layout="chips" options={END_OPTIONS} className="flex-1" {...bindField(field)} />}
        </form.Field>
      </View>
      <View className="flex-row gap-10">
        <form.Field name="minPriceCents">
          {(field) => <DollarField label="Lowest price an hour" placeholder="$0" className="flex-1" {...bindField(field)} />}
        </form.Field>
        <form.Field name="maxPriceCents">
          {(field) => <DollarField label="Highest price an hour" placeholder="No limit" className="flex-1" {...bindField(field)} />}
        </form.Field>
      </View>
      <form.Field name="gender">{(field) => <OptionalChipRow label="Trainer’s gender" options={GENDER_OPTIONS} {...bindField(field)} />}</form.Field>
      <View className="flex-row gap-10">
        <Button variant="secondary" label="Clear all" onPress={() => onApply({})} />
        <Button label="Show trainers" className="flex-1" onPress={form.handleSubmit} />
      </View>
    </Sheet>
  );
};
