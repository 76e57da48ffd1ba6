import {MINUTE_MS} from '@repside/contract/time';
import {type FC} from 'react';
import {Badge, type BadgeVariant} from '@/components/blocks/Badge/Badge';
import {useNow} from '@/hooks/useNow';
import {formatDuration} from '@/utils/displayTime';

export const TimeLeftBadge: FC<{expiresAt: string; variant: BadgeVariant}> = ({expiresAt, variant}) => {
  const now = useNow(MINUTE_MS);
  return <Badge variant={variant} label={`${formatDuration(Date.parse(expiresAt) - now)} left`} />;
};
