import {type FC} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {type ChildSummary} from '@/generated/types.gen';

const BADGES = {
  missing: {variant: 'waiting', label: 'Needs consent'},
  given: {variant: 'good', label: 'Consent given'},
  revoked: {variant: 'danger', label: 'Consent revoked'},
} as const;

export const ConsentBadge: FC<Pick<ChildSummary, 'consent'>> = ({consent}) => consent !== 'not_needed' && <Badge {...BADGES[consent]} />;
