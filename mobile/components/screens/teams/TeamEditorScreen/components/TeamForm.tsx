import {teamInputSchema} from '@repside/contract/inputs/teams';
import {AGE_GROUPS, findVenueTimeZone, TEAM_TYPE_LABELS, TEAM_TYPES} from '@repside/contract/teams';
import {useStore} from '@tanstack/react-form';
import {type FC} from 'react';
import {View} from 'react-native';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {TextField} from '@/components/blocks/TextField/TextField';
import {PhotoField} from '@/components/screens/common/PhotoField/PhotoField';
import {TIME_ZONE_OPTIONS} from '@/components/screens/teams/shared/timeZoneOptions';
import {createTeam, updateTeam} from '@/generated/sdk.gen';
import {type Team} from '@/generated/types.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {getDeviceTimeZone} from '@/utils/displayTime';
import {SPORT_OPTIONS} from '@/utils/sportIcons';

const AGE_GROUP_OPTIONS = AGE_GROUPS.map((value) => ({value, label: value}));
const TYPE_OPTIONS = TEAM_TYPES.map((value) => ({value, label: TEAM_TYPE_LABELS[value]}));

export const TeamForm: FC<{team?: Team; onSaved(teamId: string): void}> = ({team, onSaved}) => {
  const form = useRequestForm({
    defaultValues: {
      name: team?.name ?? '',
      sport: team?.sport ?? null,
      ageGroup: team?.ageGroup ?? null,
      type: team?.type ?? 'travel',
      timeZone: team?.timeZone ?? findVenueTimeZone(getDeviceTimeZone()) ?? null,
      logoImageId: team?.logoImageId ?? null,
    },
    schema: teamInputSchema,
    async sendRequest(body) {
      if (!team) return (await createTeam({body})).data.id;
      await updateTeam({path: {id: team.id}, body});
      return team.id;
    },
    onSuccess: onSaved,
  });
  const name = useStore(form.store, (state) => state.values.name.trim());

  return (
    <FormPage leading="close" title={team ? 'Edit team' : 'New team'} form={form} submitLabel={team ? 'Save changes' : 'Create team'}>
      <form.Field name="name">{(field) => <TextField label="Team name" autoCapitalize="words" {...bindField(field)} />}</form.Field>
      <View className="flex-row gap-10">
        <form.Field name="sport">
          {(field) => <SelectField label="Sport" layout="chips" options={SPORT_OPTIONS} className="flex-1" {...bindField(field)} />}
        </form.Field>
        <form.Field name="ageGroup">
          {(field) => <SelectField label="Age group" layout="chips" options={AGE_GROUP_OPTIONS} className="flex-1" {...bindField(field)} />}
        </form.Field>
      </View>
      <form.Field name="type">{(field) => <ChipField label="Type" options={TYPE_OPTIONS} {...bindField(field)} />}</form.Field>
      <form.Field name="timeZone">
        {(field) => <SelectField label="Home time zone" hint="Away events can have their own" options={TIME_ZONE_OPTIONS} {...bindField(field)} />}
      </form.Field>
      <form.Field name="logoImageId">{(field) => <PhotoField label="Logo (optional)" name={name} {...bindField(field)} />}</form.Field>
    </FormPage>
  );
};
