import {useMutation} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {answerStaffInvitationMutation} from '@/generated/@tanstack/react-query.gen';
import {type TeamInvite} from '@/generated/types.gen';
import {useOpenPath} from '@/hooks/useOpenPath';

export const InviteCard: FC<{invite: TeamInvite}> = ({invite}) => {
  const openPath = useOpenPath();
  const reply = useMutation(answerStaffInvitationMutation());

  const renderReplyButton = (label: string, status: 'accepted' | 'declined'): ReactElement => (
    <SubmitButton
      variant={status === 'accepted' ? 'primary' : 'secondary'}
      label={label}
      className="flex-1"
      isPending={reply.isPending && reply.variables.body.status === status}
      onPress={() => reply.mutate({path: {id: invite.id}, body: {status}})}
    />
  );

  return (
    <Card title={invite.title} trailing={<Badge variant="waiting" label="Invitation" />}>
      <Typography tone="muted" className="-mt-5">{invite.subtitle}</Typography>
      {invite.isForStaff
        ? <View className="flex-row gap-10">{renderReplyButton('Decline', 'declined')}{renderReplyButton('Accept', 'accepted')}</View>
        : <Button variant="secondary" label="Claim the place" onPress={() => openPath(invite.path)} />}
    </Card>
  );
};
