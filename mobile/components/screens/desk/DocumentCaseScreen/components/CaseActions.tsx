import {getFirstName} from '@repside/contract/people';
import {DOCUMENT_KIND_NOUNS, type DocumentKind, EXPIRED_REASON, hasAdverseFlag} from '@repside/contract/verification';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {rejectDocument} from '@/generated/sdk.gen';
import {type DocumentCase} from '@/generated/types.gen';
import {showToast} from '@/utils/toasts';
import {ReasonSheet} from '../../ReasonSheet/ReasonSheet';
import {ApprovalSheet} from './ApprovalSheet';

const SUGGESTED_REASONS: Record<DocumentKind, string[]> = {
  id: ['Too hard to read', 'Name differs', 'Birth date differs', 'Not a government ID', 'Marked as void', EXPIRED_REASON],
  background: ['Too hard to read', 'Name differs', 'Result isn’t a pass', 'Not a background check', 'Marked as void', EXPIRED_REASON],
};

export const CaseActions: FC<{documentCase: DocumentCase; onDecided(): void}> = ({documentCase, onDecided}) => {
  const {document, trainer, flags, canApprove, canReject} = documentCase;
  const isAdverse = hasAdverseFlag(flags);
  const suggestsRejection = isAdverse || flags.includes('name_mismatch') || flags.includes('birth_date_mismatch');
  const approvalLabel = document.status === 'approved' ? 'Confirm' : 'Approve';
  const rejectionPrefix = isAdverse ? `This also ends any earlier ${DOCUMENT_KIND_NOUNS[document.kind]}.` : 'Without another approved one,';
  const [openSheet, setOpenSheet] = useState<'approve' | 'reject'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const finishDecision = (title: string): void => {
    closeSheet();
    showToast({kind: 'success', title});
    onDecided();
  };
  return (
    <View className="flex-row gap-10">
      {canReject && (
        <Button variant={suggestsRejection && canApprove ? 'primary' : 'secondary'} label="Reject" className="flex-1" onPress={() => setOpenSheet('reject')} />
      )}
      {canApprove && <Button variant={suggestsRejection ? 'secondary' : 'primary'} label={approvalLabel} className="flex-1" onPress={() => setOpenSheet('approve')} />}
      {openSheet === 'approve' && <ApprovalSheet documentCase={documentCase} onSuccess={() => finishDecision('Document approved')} onClose={closeSheet} />}
      {openSheet === 'reject' && (
        <ReasonSheet
          title="Reject this document?"
          text={`${rejectionPrefix} ${getFirstName(trainer.name)} is hidden and every upcoming session is refunded.`}
          suggestions={SUGGESTED_REASONS[document.kind]}
          submitLabel="Reject document"
          sendRequest={(body) => rejectDocument({path: {id: document.id}, body})}
          onSuccess={() => finishDecision('Document rejected')}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};
