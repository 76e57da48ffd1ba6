import {getFirstName} from '@repside/contract/people';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {PREVIEW_QUERY_OPTIONS} from '@/components/screens/account/previewQueryOptions';
import {previewGuardianRemovalOptions, removeGuardianMutation} from '@/generated/@tanstack/react-query.gen';
import {type ChildDetail, type ChildGuardian} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useGoBack} from '@/hooks/useGoBack';
import {CancellationSheet} from './CancellationSheet';

export const RemoveGuardianSheet: FC<{child: ChildDetail; guardian: ChildGuardian; onClose(): void}> = ({child, guardian, onClose}) => {
  const path = {id: child.id, guardianId: guardian.id};
  const childName = getFirstName(child.name);
  const isSteppingDown = useMember().id === guardian.id;
  const goBack = useGoBack();
  const costQuery = useQuery({...previewGuardianRemovalOptions({path}), ...PREVIEW_QUERY_OPTIONS});
  const removal = useMutation({...removeGuardianMutation(), onSuccess: isSteppingDown ? goBack : onClose});
  const [pronoun, possessive] = isSteppingDown ? ['you', 'your'] : ['they', 'their'];
  return (
    <CancellationSheet
      title={isSteppingDown ? `Stop being ${childName}’s guardian?` : `Remove ${getFirstName(guardian.name)}?`}
      text={`This ends ${possessive} access to ${childName}’s sessions, teams and notices, and cancels what ${pronoun} booked for ${childName}.`}
      confirmLabel={isSteppingDown ? 'Step down' : 'Remove guardian'}
      costQuery={costQuery}
      isPending={removal.isPending}
      onConfirm={() => removal.mutate({path})}
      onClose={onClose}
    />
  );
};
