import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {getTeamStaffOptions, removeTeamAssistantMutation, withdrawStaffInvitationMutation} from '@/generated/@tanstack/react-query.gen';
import {type Team, type TeamCoach} from '@/generated/types.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {AssistantInvitationSheet} from './AssistantInvitationSheet';

export const StaffCard: FC<{team: Team}> = ({team}) => {
  const {data: staff} = useQuery(getTeamStaffOptions({path: {id: team.id}}));
  const isOnline = useIsOnline();
  const [isInviting, setIsInviting] = useState(false);
  const [coachToRemove, setCoachToRemove] = useState<TeamCoach | null>(null);
  const withdrawal = useMutation(withdrawStaffInvitationMutation());
  const removal = useMutation({...removeTeamAssistantMutation(), onSuccess: () => setCoachToRemove(null)});
  const canEdit = team.role === 'head' && !team.isArchived;
  if (!staff || staff.coaches.length === 0) return null;

  const renderRemoveButton = (label: string, onPress: () => void): ReactNode =>
    canEdit && <IconButton icon="close" tone="muted" className="-mr-10" label={label} isDisabled={!isOnline || withdrawal.isPending} onPress={onPress} />;

  return (
    <Card title="Coaches" trailing={canEdit && <TextLink label="Add assistant" onPress={() => setIsInviting(true)} />}>
      <RowGroup>
        {staff.coaches.map((coach) => (
          <ListRow
            key={coach.id}
            leading={<Avatar name={coach.name} url={coach.avatarUrl} size={40} />}
            title={coach.name}
            subtitle={coach.isHead ? 'Head coach' : 'Assistant coach'}
            trailing={!coach.isHead && renderRemoveButton(`Remove ${coach.name}`, () => setCoachToRemove(coach))}
          />
        ))}
        {staff.invitations.map(({id, email}) => (
          <ListRow
            key={id}
            leading={<View className="h-40 w-40 items-center justify-center rounded-[8px] bg-fill"><Icon name="email-outline" tone="muted" /></View>}
            title={email}
            subtitle="Invited"
            trailing={renderRemoveButton(`Withdraw the invitation to ${email}`, () => withdrawal.mutate({path: {id}}))}
          />
        ))}
      </RowGroup>
      {isInviting && <AssistantInvitationSheet teamId={team.id} onClose={() => setIsInviting(false)} />}
      {coachToRemove && (
        <ConfirmSheet
          title={`Remove ${coachToRemove.name}?`}
          text="They lose their coach’s access to the roster, contacts and schedule at once."
          confirmLabel="Remove assistant"
          isPending={removal.isPending}
          onConfirm={() => removal.mutate({path: {id: team.id, userId: coachToRemove.id}})}
          onClose={() => setCoachToRemove(null)}
        />
      )}
    </Card>
  );
};
