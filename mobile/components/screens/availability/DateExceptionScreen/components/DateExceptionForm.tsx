import {type DateExceptionInput, dateExceptionSchema} from '@repside/contract/inputs/availability';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {useStore} from '@tanstack/react-form';
import {type FC} from 'react';
import {View} from 'react-native';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {DateTimeField} from '@/components/blocks/DateTimeField/DateTimeField';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {MinuteRangeInput} from '@/components/blocks/MinuteRangeInput/MinuteRangeInput';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {addDateException, removeDateException, updateDateException} from '@/generated/sdk.gen';
import {type DateException} from '@/generated/types.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {isWholeDay, type MinuteRange, WHOLE_DAY} from '@/utils/weeklyHours';
import {RemoveButton} from '../../RemoveButton/RemoveButton';

interface DateExceptionFormProps {
  /** Undefined when adding. */
  exception: DateException | undefined;
  timeZone: string;
}

const KIND_OPTIONS = [{value: true, label: 'Time off'}, {value: false, label: 'Extra hours'}];
const DEFAULT_RANGE = {startMinute: 9 * 60, endMinute: 12 * 60};

export const DateExceptionForm: FC<DateExceptionFormProps> = ({exception, timeZone}) => {
  const goBack = useGoBack();
  const tomorrow = addLocalDays(getLocalDate(new Date(), timeZone), 1);
  const defaultValues: DateExceptionInput = exception ?? {isBlocked: true, startDate: tomorrow, endDate: tomorrow, ...WHOLE_DAY};
  const form = useRequestForm({
    defaultValues,
    schema: dateExceptionSchema,
    sendRequest: (body) => (exception ? updateDateException({path: {id: exception.id}, body}) : addDateException({body})),
    onSuccess: goBack,
  });
  const values = useStore(form.store, (state) => state.values);

  const setRange = ({startMinute, endMinute}: MinuteRange): void => {
    form.setFieldValue('startMinute', startMinute);
    form.setFieldValue('endMinute', endMinute);
  };
  const setIsBlocked = (isBlocked: boolean): void => {
    form.setFieldValue('isBlocked', isBlocked);
    if (!isBlocked && isWholeDay(values)) setRange(DEFAULT_RANGE);
  };
  const setStartDate = (startDate: string): void => {
    form.setFieldValue('startDate', startDate);
    if (values.endDate === values.startDate || values.endDate < startDate) form.setFieldValue('endDate', startDate);
  };

  return (
    <FormPage form={form} leading="close" title="Date change" submitLabel={values.isBlocked ? 'Save time off' : 'Save extra hours'}>
      <form.Field name="isBlocked">{(field) => <SegmentedTabs options={KIND_OPTIONS} value={field.state.value} onChange={setIsBlocked} />}</form.Field>
      <Card>
        <View className="flex-row flex-wrap gap-10">
          <form.Field name="startDate">
            {(field) => <DateTimeField mode="date" label="First day" className="min-w-150 flex-1" {...bindField(field)} onChange={setStartDate} />}
          </form.Field>
          <form.Field name="endDate">{(field) => <DateTimeField mode="date" label="Last day" className="min-w-150 flex-1" {...bindField(field)} />}</form.Field>
        </View>
        <SwitchRow label="All day" value={isWholeDay(values)} onChange={(isAllDay) => setRange(isAllDay ? WHOLE_DAY : DEFAULT_RANGE)} />
        {!isWholeDay(values) && <MinuteRangeInput label="Hours" value={values} onChange={setRange} />}
      </Card>
      <Callout
        text={values.isBlocked
          ? 'Families can’t book this time. Sessions that are already booked stay until you move or cancel them.'
          : 'Families can book these hours on each of these days, as well as your weekly hours.'}
      />
      {exception && (
        <RemoveButton
          label="Remove this date change"
          text="Your usual weekly hours will apply on these days."
          sendRequest={() => removeDateException({path: {id: exception.id}}).then(() => form.reset())}
          onRemoved={goBack}
        />
      )}
    </FormPage>
  );
};
