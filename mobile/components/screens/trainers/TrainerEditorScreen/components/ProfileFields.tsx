import {MAX_SPECIALTY_COUNT, MAX_SPORT_COUNT} from '@repside/contract/inputs/trainers';
import {calculateFeeCents, formatMoney, PLATFORM_FEE_PERCENT} from '@repside/contract/money';
import {listSpecialties} from '@repside/contract/specialties';
import {type Sport} from '@repside/contract/sports';
import {formatCount} from '@repside/contract/text';
import {LEVEL_LABELS, LEVELS, MAX_ATHLETE_AGE, MAX_EXPERIENCE_YEARS, MAX_TRAVEL_RADIUS_MI, MIN_ATHLETE_AGE} from '@repside/contract/trainers';
import {useStore} from '@tanstack/react-form';
import {intersection, range} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {DollarField} from '@/components/blocks/DollarField/DollarField';
import {MultiChipField} from '@/components/blocks/MultiChipField/MultiChipField';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {TextField} from '@/components/blocks/TextField/TextField';
import {PhotoField} from '@/components/screens/common/PhotoField/PhotoField';
import {bindField} from '@/hooks/useRequestForm';
import {SPORT_OPTIONS} from '@/utils/sportIcons';
import {buildSpecialtyOptions, GENDER_OPTIONS} from '../../trainerOptions';
import {type ProfileFormApi} from '../useProfileForm';

const AGE_OPTIONS = range(MIN_ATHLETE_AGE, MAX_ATHLETE_AGE + 1).map((age) => ({value: age, label: String(age)}));
const LEVEL_OPTIONS = LEVELS.map((level) => ({value: level, label: LEVEL_LABELS[level]}));
const EXPERIENCE_OPTIONS = range(MAX_EXPERIENCE_YEARS + 1).map((years) => ({value: years, label: years > 0 ? formatCount(years, 'year') : 'Under a year'}));
const RADIUS_OPTIONS = range(5, MAX_TRAVEL_RADIUS_MI + 1, 5).map((miles) => ({value: miles, label: `${miles} miles`}));

function describeEarnings(rateCents: number | undefined): string {
  const fee = `Repside’s ${PLATFORM_FEE_PERCENT}% fee`;
  return rateCents ? `You keep ${formatMoney(rateCents - calculateFeeCents(rateCents))} an hour after ${fee}` : `${fee} comes out of this`;
}

export const IntroductionFields: FC<{form: ProfileFormApi; name: string}> = ({form, name}) => (
  <Card title="Introduce yourself" className="gap-15">
    <form.Field name="avatarImageId">{(field) => <PhotoField label="Photo" name={name} {...bindField(field)} />}</form.Field>
    <form.Field name="headline">
      {(field) => <TextField label="Headline" hint="One line on what athletes get from you" {...bindField(field)} />}
    </form.Field>
    <form.Field name="bio">
      {(field) => <TextField multiline label="Bio" hint="Your background, and what a session is like" {...bindField(field)} />}
    </form.Field>
    <form.Field name="gender">
      {(field) => <ChipField label="Gender" hint="Families can filter by this" options={GENDER_OPTIONS} {...bindField(field)} />}
    </form.Field>
  </Card>
);

export const SportFields: FC<{form: ProfileFormApi}> = ({form}) => {
  const sports = useStore(form.store, (state) => state.values.sports);
  const retainSpecialties = (newSports: Sport[]): void => form.setFieldValue('specialties', (names) => intersection(names, listSpecialties(newSports)));
  return (
    <Card title="What you train" className="gap-15">
      <form.Field name="sports" listeners={{onChange: ({value}) => retainSpecialties(value)}}>
        {(field) => <MultiChipField label={`Sports (up to ${MAX_SPORT_COUNT})`} options={SPORT_OPTIONS} {...bindField(field)} />}
      </form.Field>
      <form.Field name="specialties">
        {(field) => (
          <MultiChipField
            label={`Specialties (up to ${MAX_SPECIALTY_COUNT})`}
            hint={sports.length > 0 ? 'Your first two picks show in search' : 'Choose a sport to see its specialties'}
            options={buildSpecialtyOptions(listSpecialties(sports))}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <View className="flex-row gap-10">
        <form.Field name="minAge">
          {(field) => <SelectField label="Youngest age" layout="chips" options={AGE_OPTIONS} className="flex-1" {...bindField(field)} />}
        </form.Field>
        <form.Field name="maxAge">
          {(field) => <SelectField label="Oldest age" layout="chips" options={AGE_OPTIONS} className="flex-1" {...bindField(field)} />}
        </form.Field>
      </View>
      <form.Field name="levels">{(field) => <MultiChipField label="Levels" options={LEVEL_OPTIONS} {...bindField(field)} />}</form.Field>
    </Card>
  );
};

export const ExperienceFields: FC<{form: ProfileFormApi}> = ({form}) => (
  <Card title="Experience" className="gap-15">
    <form.Field name="experienceYears">
      {(field) => <SelectField label="Time spent coaching" layout="chips" options={EXPERIENCE_OPTIONS} {...bindField(field)} />}
    </form.Field>
    <form.Field name="credentials">
      {(field) => (
        <TextField
          multiline
          label="Credentials"
          hint="One on each line. Families are told that Repside hasn’t checked them."
          error={bindField(field).error}
          value={field.state.value.join('\n')}
          onChange={(text) => field.handleChange(text === '' ? [] : text.split('\n'))}
        />
      )}
    </form.Field>
  </Card>
);

export const RateFields: FC<{form: ProfileFormApi}> = ({form}) => (
  <Card title="Rate and reach" className="gap-15">
    <form.Field name="hourlyRateCents">
      {(field) => <DollarField label="Hourly rate" placeholder="$" hint={describeEarnings(field.state.value)} {...bindField(field)} />}
    </form.Field>
    <form.Field name="travelRadiusMi">
      {(field) => (
        <SelectField
          label="Travel radius"
          hint="You appear in searches this far from your ZIP code"
          layout="chips"
          options={RADIUS_OPTIONS}
          {...bindField(field)}
        />
      )}
    </form.Field>
  </Card>
);
