import {formatLocalDate} from '@repside/contract/formatTime';
import {EXPIRED_REASON} from '@repside/contract/verification';
import {type FC} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type VerificationRequirement} from '@/generated/types.gen';
import {usePalette} from '@/hooks/usePalette';

export const DocumentStatusNote: FC<{requirement: VerificationRequirement}> = ({requirement: {latestDocument, isRenewalDue}}) => {
  const palette = usePalette();
  if (!latestDocument) return null;
  const {status, expiry} = latestDocument;
  const reason = latestDocument.reason ?? undefined;
  if (status === 'pending') {
    return (
      <View className="flex-row items-center gap-10 rounded-md bg-waiting-tint p-12">
        <ActivityIndicator aria-hidden color={palette.waiting} />
        <Typography tone="waiting" className="flex-1">Reading it now. You can leave this screen.</Typography>
      </View>
    );
  }
  if (status === 'needs_review') return <Callout variant="waiting" title={reason} text="Wait for our team, or send another." />;
  if (status === 'rejected') {
    const text = reason === EXPIRED_REASON && expiry ? `It was valid through ${formatLocalDate(expiry, 'date')}. Send a current one.` : 'Send a new one to try again.';
    return <Callout variant="danger" title={reason} text={text} />;
  }
  return isRenewalDue && <Callout variant="waiting" title="Expires soon" text="Send a new one now to stay listed." />;
};
