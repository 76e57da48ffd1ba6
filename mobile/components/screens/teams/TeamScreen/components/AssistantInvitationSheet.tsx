import {staffInvitationSchema} from '@repside/contract/inputs/teams';
import {type FC} from 'react';
import {EmailField} from '@/components/blocks/EmailField/EmailField';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {inviteTeamAssistant} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';

export const AssistantInvitationSheet: FC<{teamId: string; onClose(): void}> = ({teamId, onClose}) => {
  const form = useRequestForm({
    defaultValues: {email: ''},
    schema: staffInvitationSchema,
    sendRequest: (body) => inviteTeamAssistant({path: {id: teamId}, body}),
    onSuccess() {
      showToast({kind: 'success', title: 'Invitation sent'});
      onClose();
    },
  });
  return (
    <FormSheet form={form} submitLabel="Send invitation" title="Invite an assistant coach" onClose={onClose}>
      <Typography tone="muted">Assistants accept players, see guardians’ contacts, run events and post news. They must be adults.</Typography>
      <form.Field name="email">{(field) => <EmailField label="Their e-mail" {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
};
