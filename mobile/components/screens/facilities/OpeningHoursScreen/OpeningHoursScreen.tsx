import {openingHoursInputSchema} from '@repside/contract/inputs/facilities';
import {range} from 'es-toolkit';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {WeeklyHoursField} from '@/components/blocks/WeeklyHoursField/WeeklyHoursField';
import {setFacilityHours} from '@/generated/sdk.gen';
import {type FacilitySettings} from '@/generated/types.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';
import {showToast} from '@/utils/toasts';
import {CaptionedTitle} from '@/components/blocks/CaptionedTitle/CaptionedTitle';
import {SettingsGate} from '../shared/SettingsGate';

const SUGGESTED_WINDOWS = range(7).map((weekday) => ({weekday, startMinute: 9 * 60, endMinute: 21 * 60}));

const HoursForm: FC<{settings: FacilitySettings}> = ({settings}) => {
  const goBack = useGoBack();
  const hasHours = settings.windows.length > 0;
  const form = useRequestForm({
    defaultValues: {windows: hasHours ? settings.windows : SUGGESTED_WINDOWS},
    schema: openingHoursInputSchema,
    sendRequest: (body) => setFacilityHours({path: {id: settings.id}, body}),
    onSuccess() {
      showToast({kind: 'success', title: 'Opening hours saved'});
      goBack();
    },
  });
  return (
    <FormPage leading="close" form={form} title={<CaptionedTitle title="Opening hours" caption={settings.name} />} submitLabel="Save hours">
      <Callout
        text={hasHours
          ? 'New hours apply from today. Booked sessions and past figures stay as they are.'
          : 'These hours are a suggestion. Change them to yours, then save.'}
      />
      <form.Field name="windows">{(field) => <WeeklyHoursField label="Every week, in the facility’s time" emptyDayLabel="Closed" {...bindField(field)} />}</form.Field>
    </FormPage>
  );
};

export const OpeningHoursScreen: FC<ScreenProps<'FacilityHours'>> = ({route}) => (
  <SettingsGate title="Opening hours" facilityId={route.params.facilityId}>{(settings) => <HoursForm settings={settings} />}</SettingsGate>
);
