import {calculateDurationMinutes, DEFAULT_EVENT_MINUTES, formatClockTime, hasClockTime, parseClockTime} from '@repside/contract/teamEvents';
import {useStore} from '@tanstack/react-form';
import {uniq} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {DateTimeField} from '@/components/blocks/DateTimeField/DateTimeField';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {TIME_ZONE_OPTIONS} from '@/components/screens/teams/shared/timeZoneOptions';
import {bindField} from '@/hooks/useRequestForm';
import {type Option} from '@/types/FieldProps';
import {type EventFormApi} from '../useEventForm';

const ARRIVAL_MINUTES = [0, 10, 15, 20, 30, 45, 60, 90];

const buildArrivalOptions = (currentMinutes: number): Option<number>[] =>
  uniq([...ARRIVAL_MINUTES, currentMinutes]).map((value) => ({value, label: value === 0 ? 'At the start' : `${value} min early`}));

export const TimeFields: FC<{form: EventFormApi; canRepeat: boolean}> = ({form, canRepeat}) => {
  const values = useStore(form.store, (state) => state.values);
  const isTournament = values.kind === 'tournament';

  // The end follows the start, so that moving an event keeps its length.
  const changeStartTime = (startTime: string): void => {
    const durationMinutes = values.startTime && values.endTime ? calculateDurationMinutes(values.startTime, values.endTime) : DEFAULT_EVENT_MINUTES;
    if (startTime) form.setFieldValue('endTime', formatClockTime(parseClockTime(startTime) + durationMinutes));
    form.setFieldValue('startTime', startTime);
  };

  return (
    <Card title="When" className="gap-15">
      <form.Field name="date">{(field) => <DateTimeField mode="date" label={isTournament ? 'First day' : 'Date'} {...bindField(field)} />}</form.Field>
      {isTournament && <form.Field name="lastDate">{(field) => <DateTimeField mode="date" label="Last day" {...bindField(field)} />}</form.Field>}
      {hasClockTime(values) && (
        <>
          <View className="flex-row flex-wrap gap-10">
            <form.Field name="startTime">
              {(field) => <DateTimeField mode="time" label="Starts" className="min-w-140 flex-1" {...bindField(field)} onChange={changeStartTime} />}
            </form.Field>
            <form.Field name="endTime">{(field) => <DateTimeField mode="time" label="Ends" className="min-w-140 flex-1" {...bindField(field)} />}</form.Field>
          </View>
          <form.Field name="arrivalMinutes">
            {(field) => <SelectField label="Arrive" layout="chips" options={buildArrivalOptions(field.state.value)} {...bindField(field)} />}
          </form.Field>
        </>
      )}
      <form.Field name="timeZone">{(field) => <SelectField label="Venue’s time zone" options={TIME_ZONE_OPTIONS} {...bindField(field)} />}</form.Field>
      {!isTournament && (
        <RowGroup>
          <form.Field name="isTimeTbd">{(field) => <SwitchRow label="Time to be decided" {...bindField(field)} />}</form.Field>
          {canRepeat && (
            <form.Field name="repeatUntil">
              {(field) => (
                <>
                  <SwitchRow label="Repeat weekly" value={field.state.value !== null} onChange={(isOn) => field.handleChange(isOn ? '' : null)} />
                  {field.state.value !== null && <DateTimeField mode="date" label="Until" className="pb-8" {...bindField(field)} value={field.state.value} />}
                </>
              )}
            </form.Field>
          )}
        </RowGroup>
      )}
    </Card>
  );
};
