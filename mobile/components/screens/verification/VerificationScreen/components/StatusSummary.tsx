import {type VerificationStatus} from '@repside/contract/verification';
import {type FC} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type VerificationOverview} from '@/generated/types.gen';

const SUMMARIES: Record<VerificationStatus | 'suspended' | 'unlisted', {icon: IconName; title: string; text: string}> = {
  none: {icon: 'shield-outline', title: 'Get verified', text: 'Families can find you once both documents are approved.'},
  pending: {icon: 'shield-search', title: 'Reading your document', text: 'This usually takes under a minute.'},
  needs_review: {icon: 'shield-account-outline', title: 'With our team', text: 'A person will take a look. We’ll tell you as soon as they decide.'},
  rejected: {icon: 'shield-alert-outline', title: 'Action needed', text: 'Your profile is hidden until you replace the rejected document.'},
  approved: {icon: 'shield-check', title: 'You’re verified', text: 'Families can find and book you.'},
  unlisted: {icon: 'shield-check', title: 'You’re verified', text: 'Finish your profile, and families can find you.'},
  suspended: {icon: 'shield-off-outline', title: 'Account suspended', text: 'Families can’t find or book you. Our e-mail says why and how to appeal.'},
};

function selectSummary({status, isSuspended, hasRate}: VerificationOverview): keyof typeof SUMMARIES {
  if (isSuspended) return 'suspended';
  return status === 'approved' && !hasRate ? 'unlisted' : status;
}

export const StatusSummary: FC<{overview: VerificationOverview}> = ({overview}) => {
  const {icon, title, text} = SUMMARIES[selectSummary(overview)];
  return (
    <View aria-live="polite" className="flex-row items-center gap-12 pb-5 pt-5">
      <View className="h-60 w-60 items-center justify-center rounded-md bg-[#ffffff26]"><Icon name={icon} size={34} tone="white" /></View>
      <View className="flex-1">
        <Typography variant="figure" tone="white">{title}</Typography>
        <Typography tone="hero-muted">{text}</Typography>
      </View>
    </View>
  );
};
