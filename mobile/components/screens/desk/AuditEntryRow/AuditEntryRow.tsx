import {type AuditAction} from '@repside/contract/audit';
import {compact} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type AuditEntry} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {mergeClasses} from '@/utils/mergeClasses';

const TINT_CLASSES = {ink: 'bg-fill', good: 'bg-good-tint', waiting: 'bg-waiting-tint', link: 'bg-link-tint'};

const ACTIONS: Record<AuditAction, {title: string; icon: IconName; tone: keyof typeof TINT_CLASSES}> = {
  document_viewed: {title: 'Document viewed', icon: 'eye-outline', tone: 'ink'},
  document_approved: {title: 'Document approved', icon: 'check', tone: 'good'},
  document_rejected: {title: 'Document rejected', icon: 'close', tone: 'link'},
  document_flagged: {title: 'Document sent to review', icon: 'flag-outline', tone: 'waiting'},
  trainer_suspended: {title: 'Trainer suspended', icon: 'account-cancel-outline', tone: 'link'},
  trainer_reinstated: {title: 'Trainer reinstated', icon: 'account-check-outline', tone: 'good'},
  review_kept: {title: 'Review kept', icon: 'star-outline', tone: 'good'},
  review_hidden: {title: 'Review hidden', icon: 'star-off-outline', tone: 'link'},
  review_reply_removed: {title: 'Reply removed', icon: 'comment-off-outline', tone: 'link'},
  booking_refunded: {title: 'Session refunded', icon: 'cash-refund', tone: 'link'},
  booking_released: {title: 'Payment released', icon: 'cash-check', tone: 'good'},
  refund_repaid: {title: 'Failed refund paid', icon: 'cash-check', tone: 'good'},
  video_restored: {title: 'Clip kept', icon: 'video-outline', tone: 'good'},
  video_removed: {title: 'Clip removed', icon: 'video-off-outline', tone: 'link'},
  admin_granted: {title: 'Admin added', icon: 'shield-account-outline', tone: 'ink'},
};

export const AuditEntryRow: FC<{entry: AuditEntry; hidesSubject?: boolean}> = ({entry, hidesSubject}) => {
  const {title, icon, tone} = ACTIONS[entry.action];
  const actorName = entry.actorName ?? (entry.action === 'admin_granted' ? 'an operator' : 'the automatic check');
  const summary = compact([!hidesSubject && entry.subjectName, entry.detail]).join(' · ');
  return (
    <View className="flex-row gap-12 py-10">
      <View className={mergeClasses('h-36 w-36 items-center justify-center rounded-full', TINT_CLASSES[tone])}><Icon name={icon} size={20} tone={tone} /></View>
      <View className="flex-1">
        <Typography variant="strong">{title}</Typography>
        {summary ? <Typography>{summary}</Typography> : null}
        <Typography variant="caption">By {actorName} · {formatVenueTime(entry.createdAt, 'date')}, {formatVenueTime(entry.createdAt, 'time')}</Typography>
      </View>
    </View>
  );
};
