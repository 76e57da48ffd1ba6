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
