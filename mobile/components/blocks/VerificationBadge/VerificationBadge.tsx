import {type VerificationStatus} from '@repside/contract/verification';
import {type FC} from 'react';
import {Badge, type BadgeVariant} from '../Badge/Badge';

const BADGES: Record<VerificationStatus, {label: string; variant: BadgeVariant}> = {
  none: {label: 'Incomplete', variant: 'neutral'},
  pending: {label: 'Pending', variant: 'waiting'},
  needs_review: {label: 'Needs review', variant: 'waiting'},
  approved: {label: 'Approved', variant: 'good'},
  rejected: {label: 'Rejected', variant: 'danger'},
};

export const VerificationBadge: FC<{status: VerificationStatus; isSuspended?: boolean}> = ({status, isSuspended}) =>
  (isSuspended ? <Badge label="Suspended" variant="danger" /> : <Badge {...BADGES[status]} />);
