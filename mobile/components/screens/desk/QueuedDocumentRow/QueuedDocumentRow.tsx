import {formatLocalDate} from '@repside/contract/formatTime';
import {DOCUMENT_KIND_LABELS} from '@repside/contract/verification';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type QueuedDocument} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {ADMIN_FLAG_LABELS} from '../flagLabels';

export const QueuedDocumentRow: FC<{document: QueuedDocument}> = ({document: {trainerName, kind, flags: [flag], expiry, createdAt}}) => (
  <View className="flex-row items-center gap-12">
    <Avatar name={trainerName} size={56} />
    <View className="flex-1 gap-1">
      <Typography variant="heading">{trainerName}</Typography>
      <Typography variant="caption">{DOCUMENT_KIND_LABELS[kind]} · sent {formatVenueTime(createdAt, 'monthDay')}</Typography>
      {flag && <Typography variant="label" tone="waiting">{ADMIN_FLAG_LABELS[flag]}</Typography>}
      {!flag && expiry ? <Typography variant="label" tone="good">Valid through {formatLocalDate(expiry, 'date')}</Typography> : null}
    </View>
  </View>
);
