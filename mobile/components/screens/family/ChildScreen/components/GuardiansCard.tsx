import {getFirstName} from '@repside/contract/people';
import {type FC, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {InviteGuardianSheet} from '@/components/screens/family/InviteGuardianSheet/InviteGuardianSheet';
import {inviteSecondGuardian} from '@/generated/sdk.gen';
import {type ChildDetail, type ChildGuardian} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {RemoveGuardianSheet} from './RemoveGuardianSheet';

export const GuardiansCard: FC<{child: ChildDetail; canInvite: boolean}> = ({child, canInvite}) => {
  const member = useMember();
  const childName = getFirstName(child.name);
  const [isInviting, setIsInviting] = useState(false);
  const [guardianToRemove, setGuardianToRemove] = useState<ChildGuardian>();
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
      {guardianToRemove && <RemoveGuardianSheet child={child} guardian={guardianToRemove} onClose={() => setGuardianToRemove(undefined)} />}
    </Card>
  );
};
