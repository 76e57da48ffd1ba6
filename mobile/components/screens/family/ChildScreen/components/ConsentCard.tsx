import {getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {PostingSwitch} from '@/components/screens/family/PostingSwitch/PostingSwitch';
import {setPostingConsentMutation} from '@/generated/@tanstack/react-query.gen';
import {type ChildDetail} from '@/generated/types.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {formatVenueTime} from '@/utils/displayTime';
import {RevokeConsentSheet} from './RevokeConsentSheet';

export const ConsentCard: FC<{child: ChildDetail}> = ({child}) => {
  const path = {id: child.id};
  const name = getFirstName(child.name);
  const isOnline = useIsOnline();
  const [isRevoking, setIsRevoking] = useState(false);
  const posting = useMutation(setPostingConsentMutation());

  if (child.removalAt) {
    const date = formatVenueTime(child.removalAt, 'date');
    const condition = child.canGiveConsent ? 'you give consent' : 'the guardian who revoked consent gives it again';
    const title = child.consent === 'revoked' ? 'Consent revoked' : 'Needs your consent';
    return <Callout variant="waiting" title={title} text={`${name}’s account is locked and hidden. We delete it on ${date}, unless ${condition}.`} />;
  }
  return child.consent === 'given' && (
    <Card title="Parental consent">
      <RowGroup>
        <ListRow
          leading={<Icon name="shield-check" tone="good" />}
          title="Consent given"
          subtitle={child.verifiedAt ? formatVenueTime(child.verifiedAt, 'date') : undefined}
          trailing={<TextLink label="Revoke" onPress={() => setIsRevoking(true)} />}
        />
        <PostingSwitch
          value={posting.isPending ? posting.variables.body.allowsPosting : child.allowsPosting}
          isDisabled={!isOnline}
          onChange={(allowsPosting) => posting.mutate({path, body: {allowsPosting}})}
          className="py-10"
        />
      </RowGroup>
      {isRevoking && <RevokeConsentSheet child={child} onClose={() => setIsRevoking(false)} />}
    </Card>
  );
};
