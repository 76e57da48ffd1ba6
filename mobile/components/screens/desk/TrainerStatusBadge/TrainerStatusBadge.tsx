import {type FC} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {VerificationBadge} from '@/components/blocks/VerificationBadge/VerificationBadge';
import {type TrainerDirectoryEntry} from '@/generated/types.gen';

export const TrainerStatusBadge: FC<{trainer: TrainerDirectoryEntry}> = ({trainer: {verification, isSuspended, isDeleted}}) =>
  (isDeleted && !isSuspended ? <Badge label="Deleted" /> : <VerificationBadge status={verification} isSuspended={isSuspended} />);
