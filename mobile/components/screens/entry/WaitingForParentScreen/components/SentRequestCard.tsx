import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {InviteGuardianSheet} from '@/components/screens/family/InviteGuardianSheet/InviteGuardianSheet';
import {inviteOwnGuardianMutation} from '@/generated/@tanstack/react-query.gen';
import {inviteOwnGuardian} from '@/generated/sdk.gen';
import {showToast} from '@/utils/toasts';

const STATUSES = {
  sent: {variant: 'waiting', label: 'Link sent', text: 'Ask them to open our e-mail. Repside unlocks here as soon as they say yes.'},
  declined: {variant: 'danger', label: 'Declined', text: 'The answer was no. Check the address, or talk to them first.'},
  expired: {variant: 'danger', label: 'Link expired', text: 'That link no longer works. Send a new one.'},
} as const;

export const SentRequestCard: FC<{status: keyof typeof STATUSES; email: string}> = ({status, email}) => {
  const {text, ...badge} = STATUSES[status];
  const [isEditing, setIsEditing] = useState(false);
  const resend = useMutation({...inviteOwnGuardianMutation(), onSuccess: () => showToast({kind: 'success', title: 'We sent a new link'})});
  return (
    <Card title="Parental consent" trailing={<Badge {...badge} />}>
      <View>
        <Typography variant="strong">{email}</Typography>
        <Typography tone="muted">{text}</Typography>
      </View>
      <View className="flex-row gap-10">
        <Button variant="secondary" label="Change" className="flex-1" onPress={() => setIsEditing(true)} />
        <SubmitButton label="Send again" className="flex-1" isPending={resend.isPending} onPress={() => resend.mutate({body: {email}})} />
      </View>
      {isEditing && (
        <InviteGuardianSheet
          title="Change the address"
          text="The link that we sent before stops working."
          defaultEmail={email}
          sendRequest={(body) => inviteOwnGuardian({body})}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
};
