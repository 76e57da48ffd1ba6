import {tzName} from '@date-fns/tz';
import {weeklyHoursSchema} from '@repside/contract/inputs/availability';
import {type FC} from 'react';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {WeeklyHoursField} from '@/components/blocks/WeeklyHoursField/WeeklyHoursField';
import {saveWeeklyHours} from '@/generated/sdk.gen';
import {type Availability} from '@/generated/types.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {AvailabilityLoader} from '../AvailabilityLoader/AvailabilityLoader';

const TITLE = 'Weekly hours';
const GAP_OPTIONS = [0, 30, 60, 90].map((minutes) => ({value: minutes, label: minutes > 0 ? `${minutes} min` : 'None'}));

const WeeklyHoursForm: FC<{availability: Availability}> = ({availability: {windows, gapMinutes, timeZone}}) => {
  const goBack = useGoBack();
  const form = useRequestForm({
    defaultValues: {windows, gapMinutes},
    schema: weeklyHoursSchema,
    sendRequest: (body) => saveWeeklyHours({body}),
    onSuccess: goBack,
  });
  return (
    <FormPage form={form} leading="close" title={TITLE} submitLabel="Save hours">
      <form.Field name="gapMinutes">
        {(field) => <ChipField label="Gap between sessions" options={GAP_OPTIONS} {...bindField(field)} />}
      </form.Field>
      <form.Field name="windows">
        {(field) => <WeeklyHoursField label={`Hours in your time zone (${tzName(timeZone, new Date(), 'short')})`} {...bindField(field)} />}
      </form.Field>
    </FormPage>
  );
};

export const WeeklyHoursScreen: FC = () => (
  <AvailabilityLoader title={TITLE}>
    {(availability) => <WeeklyHoursForm availability={availability} />}
  </AvailabilityLoader>
);
