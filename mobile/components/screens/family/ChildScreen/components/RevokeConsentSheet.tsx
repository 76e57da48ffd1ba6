import {getFirstName} from '@repside/contract/people';
import {REVOKED_RETENTION_DAYS} from '@repside/contract/privacy';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';
import {PREVIEW_QUERY_OPTIONS} from '@/components/screens/account/previewQueryOptions';
import {previewConsentRevocationOptions, revokeChildConsentMutation} from '@/generated/@tanstack/react-query.gen';
import {type ChildDetail} from '@/generated/types.gen';
import {CancellationSheet} from './CancellationSheet';

const EFFECTS: Fact[] = [
  {icon: 'eye-off-outline', text: 'They leave their teams, their reviews are removed and their videos are hidden.'},
  {icon: 'delete-clock-outline', text: `The account is deleted in ${REVOKED_RETENTION_DAYS} days unless you give consent again.`},
];

export const RevokeConsentSheet: FC<{child: ChildDetail; onClose(): void}> = ({child, onClose}) => {
  const path = {id: child.id};
  const costQuery = useQuery({...previewConsentRevocationOptions({path}), ...PREVIEW_QUERY_OPTIONS});
  const revocation = useMutation({...revokeChildConsentMutation(), onSuccess: onClose});
  return (
    <CancellationSheet
      title="Revoke consent?"
      text={`${getFirstName(child.name)}’s account locks at once.`}
      confirmLabel="Revoke and lock"
      cancelLabel="Keep consent"
      costQuery={costQuery}
      isPending={revocation.isPending}
      onConfirm={() => revocation.mutate({path})}
      onClose={onClose}
    >
      <FactList facts={EFFECTS} />
    </CancellationSheet>
  );
};
