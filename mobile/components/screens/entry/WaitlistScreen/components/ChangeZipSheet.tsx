import {homeZipSchema} from '@repside/contract/inputs/account';
import {type FC} from 'react';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {ZipField} from '@/components/screens/common/ZipField/ZipField';
import {updateHomeZip} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';

export const ChangeZipSheet: FC<{zip: string; onClose(): void}> = ({zip, onClose}) => {
  const form = useRequestForm({defaultValues: {zip}, schema: homeZipSchema, sendRequest: (body) => updateHomeZip({body}), onSuccess: onClose});
  return (
    <FormSheet form={form} title="Change ZIP code" submitLabel="Save ZIP code" onClose={onClose}>
      <form.Field name="zip">{(field) => <ZipField {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
};
