import {formatLocalDate} from '@repside/contract/formatTime';
import {approvalInputSchema} from '@repside/contract/inputs/desk';
import {type FC, useState} from 'react';
import {DateTimeField} from '@/components/blocks/DateTimeField/DateTimeField';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {approveDocument} from '@/generated/sdk.gen';
import {type DocumentCase} from '@/generated/types.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';

export const ApprovalSheet: FC<{documentCase: DocumentCase; onSuccess(): void; onClose(): void}> = ({documentCase, onSuccess, onClose}) => {
  // Frozen while the sheet is open, so that the server refuses the approval if the profile changes meanwhile.
  const [{document, trainer}] = useState(documentCase);
  const form = useRequestForm({
    defaultValues: {expiry: document.expiry ?? '', trainerName: trainer.name, trainerBirthDate: trainer.birthDate},
    schema: approvalInputSchema,
    sendRequest: (body) => approveDocument({path: {id: document.id}, body}),
    onSuccess,
  });
  const claim = document.kind === 'id'
    ? `a government ID for ${trainer.name}, born ${formatLocalDate(trainer.birthDate, 'date')}`
    : `a background check on ${trainer.name}, with a passing result`;
  const hint = document.kind === 'id' ? 'The expiry date printed on the ID.' : 'The printed expiry date, or 12 months from completion.';
  return (
    <FormSheet form={form} title="Approve this document?" submitLabel="Approve document" onClose={onClose}>
      <Typography>You confirm that this is {claim}. With both documents approved, they can train children.</Typography>
      <form.Field name="expiry">{(field) => <DateTimeField mode="date" label="Valid through" hint={hint} {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
};
