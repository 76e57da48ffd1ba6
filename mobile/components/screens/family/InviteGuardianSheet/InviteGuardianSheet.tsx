import {guardianInviteSchema} from '@repside/contract/inputs/family';
import {type FC} from 'react';
import {EmailField} from '@/components/blocks/EmailField/EmailField';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';

interface InviteGuardianSheetProps {
  title: string;
  text: string;
  defaultEmail?: string;
  sendRequest(body: {email: string}): Promise<unknown>;
  onClose(): void;
}

export const InviteGuardianSheet: FC<InviteGuardianSheetProps> = ({title, text, defaultEmail = '', sendRequest, onClose}) => {
  const form = useRequestForm({
    defaultValues: {email: defaultEmail},
    schema: guardianInviteSchema,
    sendRequest,
    onSuccess(result, {email}) {
      showToast({kind: 'success', title: 'Link sent', text: email});
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={title} submitLabel="Send the link" onClose={onClose}>
      <Typography>{text}</Typography>
      <form.Field name="email">{(field) => <EmailField label="Their e-mail" onSubmitEditing={() => form.handleSubmit()} {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
};
