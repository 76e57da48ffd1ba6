import {trainerInvitationSchema} from '@repside/contract/inputs/facilities';
import {type FC} from 'react';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {inviteFacilityTrainer} from '@/generated/sdk.gen';
import {type FacilitySummary} from '@/generated/types.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';

export const InviteTrainerSheet: FC<{facility: FacilitySummary; onClose(): void}> = ({facility, onClose}) => {
  const form = useRequestForm({
    defaultValues: {handle: ''},
    schema: trainerInvitationSchema,
    sendRequest: (body) => inviteFacilityTrainer({path: {id: facility.id}, body}),
    onSuccess({data}) {
      showToast({kind: 'success', title: data.status === 'linked' ? 'They had already asked, so you’re now linked' : 'Invitation sent'});
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Invite a trainer" submitLabel="Send invitation" onClose={onClose}>
      <Typography>Once they accept, families can book them at {facility.name}, and those sessions appear on your roster.</Typography>
      <form.Field name="handle">
        {(field) => (
          <TextField
            label="Username or e-mail"
            placeholder="@username"
            hint="Use an e-mail address for a trainer who isn’t on Repside yet"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => void form.handleSubmit()}
            {...bindField(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
};
