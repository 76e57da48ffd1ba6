import {getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {InviteGuardianSheet} from '@/components/screens/family/InviteGuardianSheet/InviteGuardianSheet';
import {removeGuardianMutation} from '@/generated/@tanstack/react-query.gen';
import {inviteSecondGuardian} from '@/generated/sdk.gen';
import {type ChildDetail, type ChildGuardian} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useGoBack} from '@/hooks/useGoBack';

export const GuardiansCard: FC<{child: ChildDetail; canInvite: boolean}> = ({child, canInvite}) => {
  const member = useMember();
  const goBack = useGoBack();
  const childName = getFirstName(child.name);
  const [isInviting, setIsInviting] = useState(false);
  const [guardianToRemove, setGuardianToRemove] = useState<ChildGuardian>();
  const isSteppingDown = guardianToRemove?.id === member.id;
  const closeRemoval = (): void => setGuardianToRemove(undefined);
  const removal = useMutation({...removeGuardianMutation(), onSuccess: isSteppingDown ? goBack : closeRemoval});
  return (
    <Card title="Guardians" trailing={canInvite && <TextLink label="Invite" onPress={() => setIsInviting(true)} />}>
      <RowGroup>
        {child.guardians.map((guardian) => (
          <ListRow
            key={guardian.id}
            leading={<Avatar name={guardian.name} url={guardian.avatarUrl} shape="circle" />}
            title={guardian.name}
            subtitle={guardian.id === member.id ? 'You' : guardian.email}
            trailing={guardian.canRemove && (
              <IconButton icon="account-minus-outline" label={`Remove ${guardian.name}`} tone="muted" className="-mr-10" onPress={() => setGuardianToRemove(guardian)} />
            )}
          />
        ))}
      </RowGroup>
      {isInviting && (
        <InviteGuardianSheet
          title="Invite another guardian"
          text={`They’ll be able to do all that you can for ${childName}, with their own card. To accept, they give ${childName}’s birth date and pass a card check.`}
          sendRequest={(body) => inviteSecondGuardian({path: {id: child.id}, body})}
          onClose={() => setIsInviting(false)}
        />
      )}
      {guardianToRemove && (
        <ConfirmSheet
          title={isSteppingDown ? `Stop being ${childName}’s guardian?` : `Remove ${getFirstName(guardianToRemove.name)}?`}
          text={`This ends ${isSteppingDown ? 'your' : 'their'} access to ${childName}’s sessions, teams and notices. Future sessions that ${isSteppingDown ? 'you' : 'they'} booked are cancelled: a full refund, or half within 24 hours of the start.`}
          confirmLabel={isSteppingDown ? 'Step down' : 'Remove guardian'}
          isPending={removal.isPending}
          onConfirm={() => removal.mutate({path: {id: child.id, guardianId: guardianToRemove.id}})}
          onClose={closeRemoval}
        />
      )}
    </Card>
  );
};
