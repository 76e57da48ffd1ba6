import {ADULT_AGE} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {approveGuardianInviteMutation, cancelGuardianInviteMutation} from '@/generated/@tanstack/react-query.gen';
import {type GuardianInvite} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useOpenPath} from '@/hooks/useOpenPath';

export const GuardianInviteCard: FC<{invite: GuardianInvite}> = ({invite: {id, status, childName, email, adultName, path}}) => {
  const {age} = useMember();
  const openPath = useOpenPath();
  const approval = useMutation(approveGuardianInviteMutation());
  const cancellation = useMutation(cancelGuardianInviteMutation());
  const cancelProps = {variant: 'secondary', isPending: cancellation.isPending, onPress: () => cancellation.mutate({path: {id}})} as const;

  if (path) {
    const subtitle = status === 'awaiting_approval' ? 'Waiting for a current guardian to approve' : 'Open the invitation to answer';
    return <Card className="py-5"><ListRow icon="email-outline" title={`Be ${childName}’s guardian`} subtitle={subtitle} onPress={() => openPath(path)} /></Card>;
  }
  if (status === 'awaiting_approval' && adultName && age >= ADULT_AGE) {
    return (
      <Card title="New guardian" trailing={<Badge variant="waiting" label="Needs your approval" />}>
        <ListRow leading={<Avatar name={adultName} shape="circle" />} title={adultName} subtitle={email} className="py-0" />
        <Typography tone="muted">{childName} invited this person, who would see every session and team event. Approve only someone you know.</Typography>
        <View className="flex-row gap-10">
          <SubmitButton label="Decline" className="flex-1" {...cancelProps} />
          <SubmitButton label="Approve" className="flex-1" isPending={approval.isPending} onPress={() => approval.mutate({path: {id}})} />
        </View>
      </Card>
    );
  }
  const isDeclined = status === 'declined';
  const waitingLabel = status === 'awaiting_approval' ? 'Needs approval' : 'Sent';
  return (
    <Card title="Guardian invitation" trailing={<Badge variant={isDeclined ? 'danger' : 'waiting'} label={isDeclined ? 'Declined' : waitingLabel} />}>
      <ListRow icon="email-outline" title={age < ADULT_AGE ? 'Sent to' : `For ${childName}`} subtitle={email} className="py-0" />
      <SubmitButton label={isDeclined ? 'Dismiss' : 'Cancel invitation'} {...cancelProps} />
    </Card>
  );
};
