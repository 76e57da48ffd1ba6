import {type RosterFilter, rosterFilterSchema} from '@repside/contract/inputs/facilities';
import {type FC} from 'react';
import {DateTimeField} from '@/components/blocks/DateTimeField/DateTimeField';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {exportFacilityBookings} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {exportCsvFile} from '@/utils/device/exportCsvFile';

export const ExportSheet: FC<{facilityId: string; filter: RosterFilter; onClose(): void}> = ({facilityId, filter, onClose}) => {
  const form = useRequestForm({
    defaultValues: filter,
    schema: rosterFilterSchema,
    async sendRequest(query) {
      const {data} = await exportFacilityBookings({path: {id: facilityId}, query});
      await exportCsvFile(`bookings-${query.startDate}-to-${query.endDate}.csv`, String(data));
    },
    onSuccess: onClose,
  });
  const scope = filter.trainerId ?? filter.status ? 'session that matches your filters' : 'session';
  return (
    <Sheet title="Export bookings" onClose={onClose}>
      <Typography>A spreadsheet file with a row for each {scope}: its time, space, trainer, athlete, status and revenue.</Typography>
      <form.Field name="startDate">{(field) => <DateTimeField mode="date" label="First day" {...bindField(field)} />}</form.Field>
      <form.Field name="endDate">{(field) => <DateTimeField mode="date" label="Last day" {...bindField(field)} />}</form.Field>
      <FormButton form={form} icon="tray-arrow-down" label="Export CSV" />
    </Sheet>
  );
};
