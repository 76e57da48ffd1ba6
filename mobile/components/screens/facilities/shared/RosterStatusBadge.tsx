import {ROSTER_STATUS_LABELS, type RosterStatus} from '@repside/contract/facilities';
import {type FC} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';

const STATUS_VARIANTS = {pending: 'waiting', confirmed: 'good', completed: 'neutral', cancelled: 'danger'} as const;

export const RosterStatusBadge: FC<{status: RosterStatus}> = ({status}) => <Badge variant={STATUS_VARIANTS[status]} label={ROSTER_STATUS_LABELS[status]} />;
