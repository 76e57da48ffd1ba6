import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {type DocumentCase} from '@/generated/types.gen';
import {ADMIN_FLAG_LABELS} from '../../flagLabels';

export const CaseStatusNote: FC<{documentCase: DocumentCase}> = ({documentCase: {document, flags, isReplaced, canApprove}}) => {
  if (isReplaced) return <Callout title="Replaced" text="This document no longer counts, so it needs no decision." />;
  switch (document.status) {
    case 'pending':
      return <Callout title="Being read" text="The result will appear here in a moment." />;
    case 'needs_review':
      return <Callout variant="waiting" title="Why it was flagged" text={flags.map((flag) => `${ADMIN_FLAG_LABELS[flag]}.`).join(' ')} />;
    case 'approved':
      return <Callout variant="good" title="Approved" text={canApprove ? 'It passed every automatic check.' : 'An admin has checked it.'} />;
    case 'rejected':
      return <Callout variant="danger" title="Rejected" text={document.reason ?? ''} />;
  }
};
