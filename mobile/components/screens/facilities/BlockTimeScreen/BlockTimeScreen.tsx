import {BLOCK_WEEK_COUNTS, type BlockInput, blockInputSchema} from '@repside/contract/inputs/facilities';
import {localDateSchema} from '@repside/contract/inputs/fields';
import {getLocalDate, type LocalDate} from '@repside/contract/time';
import {useStore} from '@tanstack/react-form';
import {type FC, type ReactNode, useState} from 'react';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {DateTimeField} from '@/components/blocks/DateTimeField/DateTimeField';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {MinuteRangeInput} from '@/components/blocks/MinuteRangeInput/MinuteRangeInput';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {TextField} from '@/components/blocks/TextField/TextField';
import {addFacilityBlock} from '@/generated/sdk.gen';
import {type FacilityBlockOutcome, type FacilitySettings} from '@/generated/types.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';
import {showToast} from '@/utils/toasts';
import {isWholeDay, type MinuteRange, WHOLE_DAY} from '@/utils/weeklyHours';
import {CaptionedTitle} from '@/components/blocks/CaptionedTitle/CaptionedTitle';
import {SettingsGate} from '../shared/SettingsGate';
import {ClashSheet} from './components/ClashSheet';

const REPEAT_OPTIONS = BLOCK_WEEK_COUNTS.map((weekCount) => ({value: weekCount, label: weekCount === 1 ? 'No' : `${weekCount} weeks`}));
const EVENING = {startMinute: 18 * 60, endMinute: 21 * 60};

const BlockForm: FC<{settings: FacilitySettings; date: LocalDate}> = ({settings, date}) => {
  const goBack = useGoBack();
  const [clashOutcome, setClashOutcome] = useState<FacilityBlockOutcome>();
  const defaultValues: BlockInput = {spaceId: null, startDate: date, endDate: date, ...WHOLE_DAY, weekCount: 1, reason: '', acceptedClashCount: 0};
  const form = useRequestForm({
    defaultValues,
    schema: blockInputSchema,
    // Submitting again from the clash sheet accepts the clashes that it shows.
    sendRequest: (body) => addFacilityBlock({path: {id: settings.id}, body: {...body, acceptedClashCount: clashOutcome?.clashCount ?? 0}}),
    onSuccess({data: outcome}) {
      setClashOutcome(outcome.isSaved ? undefined : outcome);
      if (!outcome.isSaved) return;
      showToast({kind: 'success', title: 'Time blocked'});
      goBack();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const isAllDay = isWholeDay(values);
  const spaceOptions = [{value: null, label: 'Whole facility'}, ...settings.spaces.map(({id, name}) => ({value: id, label: name}))];

  const setMinuteRange = (minuteRange: MinuteRange): void => {
    form.setFieldValue('startMinute', minuteRange.startMinute);
    form.setFieldValue('endMinute', minuteRange.endMinute);
    form.setFieldValue('endDate', values.startDate);
  };
  const setStartDate = (startDate: LocalDate): void => {
    form.setFieldValue('startDate', startDate);
    if (values.endDate === values.startDate || values.endDate < startDate) form.setFieldValue('endDate', startDate);
  };
  // The input shows its own error for an empty range, so the frame shows only the server's.
  const renderMinuteRange = (error: string | undefined): ReactNode => (
    <FieldFrame label="Time" error={values.startMinute < values.endMinute ? error : undefined}>
      <MinuteRangeInput label="Blocked" value={values} onChange={setMinuteRange} />
    </FieldFrame>
  );
  return (
    <FormPage leading="close" form={form} title={<CaptionedTitle title="Block time" caption={settings.name} />} submitLabel="Block this time">
      <form.Field name="spaceId">{(field) => <ChipField label="Where" options={spaceOptions} {...bindField(field)} />}</form.Field>
      <SwitchRow label="All day" value={isAllDay} onChange={(isOn) => setMinuteRange(isOn ? WHOLE_DAY : EVENING)} />
      <form.Field name="startDate">{(field) => <DateTimeField mode="date" label={isAllDay ? 'First day' : 'Day'} {...bindField(field)} onChange={setStartDate} />}</form.Field>
      {isAllDay
        ? <form.Field name="endDate">{(field) => <DateTimeField mode="date" label="Last day" {...bindField(field)} />}</form.Field>
        : <form.Field name="endMinute">{(field) => renderMinuteRange(bindField(field).error)}</form.Field>}
      <form.Field name="weekCount">{(field) => <ChipField label="Repeat weekly" options={REPEAT_OPTIONS} {...bindField(field)} />}</form.Field>
      <form.Field name="reason">{(field) => <TextField label="Reason (optional)" placeholder="League night" hint="Only you see it" {...bindField(field)} />}</form.Field>
      {clashOutcome && (
        <ClashSheet
          facility={settings}
          outcome={clashOutcome}
          isPending={isSubmitting}
          onConfirm={form.handleSubmit}
          onClose={() => setClashOutcome(undefined)}
        />
      )}
    </FormPage>
  );
};

export const BlockTimeScreen: FC<ScreenProps<'BlockTime'>> = ({route: {params}}) => (
  <SettingsGate title="Block time" facilityId={params.facilityId}>
    {(settings) => <BlockForm settings={settings} date={localDateSchema.safeParse(params.date).data ?? getLocalDate(new Date(), settings.timeZone)} />}
  </SettingsGate>
);
