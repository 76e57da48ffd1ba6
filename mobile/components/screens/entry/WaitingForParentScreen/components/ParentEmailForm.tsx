import {guardianInviteSchema} from '@repside/contract/inputs/family';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {EmailField} from '@/components/blocks/EmailField/EmailField';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {inviteOwnGuardian} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';

export const ParentEmailForm: FC = () => {
  const form = useRequestForm({defaultValues: {email: ''}, schema: guardianInviteSchema, sendRequest: (body) => inviteOwnGuardian({body})});
  return (
    <Card title="Parental consent">
      <form.Field name="email">
        {(field) => <EmailField label="Parent’s e-mail" hint="Theirs, not yours. We’ll send them a link." onSubmitEditing={() => form.handleSubmit()} {...bindField(field)} />}
      </form.Field>
      <FormButton form={form} label="Ask my parent" />
    </Card>
  );
};
