import {getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {reinstateTrainerMutation} from '@/generated/@tanstack/react-query.gen';
import {suspendTrainer} from '@/generated/sdk.gen';
import {type TrainerRecord} from '@/generated/types.gen';
import {ReasonSheet} from '../../ReasonSheet/ReasonSheet';

const SUGGESTED_REASONS = ['Safety concern', 'False documents', 'Repeated no-shows', 'Abusive content'];
const SUSPENSION_TEXT = 'Their profile is hidden at once, and every upcoming session is cancelled with a full refund. '
  + 'They leave every facility and team. A team they head goes to an assistant, or is archived.';

export const SuspensionButton: FC<Pick<TrainerRecord, 'trainer'>> = ({trainer}) => {
  const [openSheet, setOpenSheet] = useState<'suspend' | 'reinstate'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const reinstatement = useMutation({...reinstateTrainerMutation(), onSettled: closeSheet});
  const firstName = getFirstName(trainer.name);
  const path = {id: trainer.id};
  return (
    <>
      {trainer.isSuspended
        ? <Button label="Reinstate" onPress={() => setOpenSheet('reinstate')} />
        : <Button variant="quiet" icon="account-cancel-outline" label="Suspend" onPress={() => setOpenSheet('suspend')} />}
      {openSheet === 'suspend' && (
        <ReasonSheet
          title={`Suspend ${firstName}?`}
          text={SUSPENSION_TEXT}
          suggestions={SUGGESTED_REASONS}
          submitLabel="Suspend and refund"
          sendRequest={(body) => suspendTrainer({path, body})}
          onSuccess={closeSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reinstate' && (
        <ConfirmSheet
          title={`Reinstate ${firstName}?`}
          text="Families can find and book them again if their documents are approved. Cancelled sessions stay cancelled."
          confirmLabel="Lift the suspension"
          isPending={reinstatement.isPending}
          onConfirm={() => reinstatement.mutate({path})}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
