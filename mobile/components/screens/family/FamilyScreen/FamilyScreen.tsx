import {ADULT_AGE, CONSENT_AGE} from '@repside/contract/people';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {getFamilyOptions} from '@/generated/@tanstack/react-query.gen';
import {inviteOwnGuardian} from '@/generated/sdk.gen';
import {useAccount, useMember} from '@/hooks/useAccount';
import {type ScreenProps} from '@/routes/defineScreen';
import {GuardianInviteCard} from '../GuardianInviteCard/GuardianInviteCard';
import {InviteGuardianSheet} from '../InviteGuardianSheet/InviteGuardianSheet';
import {GuardianFamily} from './components/GuardianFamily';
import {MinorFamily} from './components/MinorFamily';

export const FamilyScreen: FC<ScreenProps<'Family'>> = ({navigation}) => {
  const {age} = useMember();
  const isActive = useAccount()?.status === 'active';
  const query = useQuery(getFamilyOptions());
  const [isInviting, setIsInviting] = useState(false);
  const isAdult = age >= ADULT_AGE;
  const mainButton = isAdult
    ? <Button icon="plus" label="Add a child" onPress={() => navigation.navigate('AddChild')} />
    : <Button icon="link-variant" label="Link a parent or guardian" onPress={() => setIsInviting(true)} />;
  return (
    <Page title="Family" footer={isActive && age >= CONSENT_AGE && mainButton}>
      <ScrollArea isRefreshable>
        <QueryView query={query} skeletonRowCount={2}>
          {({children, guardians, invites}) => (
            <>
              {isActive && invites.map((invite) => <GuardianInviteCard key={invite.id} invite={invite} />)}
              {isAdult ? <GuardianFamily athletes={children} /> : <MinorFamily guardians={guardians} />}
            </>
          )}
        </QueryView>
      </ScrollArea>
      {isInviting && (
        <InviteGuardianSheet
          title="Link a parent or guardian"
          text="They’ll see where and when you train, and you can’t unlink them yourself. Never link a trainer, a coach or anyone else who asks you to."
          sendRequest={(body) => inviteOwnGuardian({body})}
          onClose={() => setIsInviting(false)}
        />
      )}
    </Page>
  );
};
