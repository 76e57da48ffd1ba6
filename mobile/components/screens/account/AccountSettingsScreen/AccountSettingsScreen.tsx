import {CONSENT_AGE} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {signOutEverywhereMutation} from '@/generated/@tanstack/react-query.gen';
import {exportAccountData} from '@/generated/sdk.gen';
import {useMember} from '@/hooks/useAccount';
import {useRuntime} from '@/hooks/useRuntime';
import {useSignOut} from '@/hooks/useSignOut';
import {type ScreenProps} from '@/routes/defineScreen';
import {DataDownloadRow} from '../DataDownloadRow/DataDownloadRow';

export const AccountSettingsScreen: FC<ScreenProps<'Settings'>> = ({navigation}) => {
  const member = useMember();
  const signOut = useSignOut();
  const {session} = useRuntime();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const globalSignOut = useMutation({...signOutEverywhereMutation(), meta: {skipRefresh: true}, onSuccess: () => session.endSession()});
  return (
    <Page title="Settings">
      <ScrollArea>
        <Card>
          <RowGroup>
            <ListRow
              leading={<Avatar name={member.name} url={member.avatarUrl} size={56} />}
              title="Edit profile"
              subtitle="Photo, name, username and ZIP code"
              onPress={() => navigation.navigate('EditProfile')}
            />
            <ListRow icon="bell-outline" title="Notifications" subtitle="Push and e-mail, by topic" onPress={() => navigation.navigate('NoticePreferences')} />
          </RowGroup>
        </Card>
        <Card title="Privacy">
          <RowGroup>
            <DataDownloadRow title="Download my data" fetchData={() => exportAccountData()} />
            <ListRow icon="account-cancel-outline" title="Blocked accounts" onPress={() => navigation.navigate('BlockedAccounts')} />
            <ListRow icon="shield-lock-outline" title="Privacy notice" onPress={() => navigation.navigate('Privacy')} />
          </RowGroup>
        </Card>
        <Card title="Sign-in">
          <RowGroup>
            <ListRow icon="logout" title="Sign out" onPress={signOut} />
            <ListRow icon="devices" title="Sign out everywhere" subtitle="For a lost or shared phone" onPress={() => setIsConfirmingSignOut(true)} />
          </RowGroup>
        </Card>
        {member.age < CONSENT_AGE
          ? <Callout text="Your parent or guardian can delete your account, in Family." />
          : <Button variant="quiet" label="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />}
      </ScrollArea>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title="Sign out everywhere?"
          text="Every phone and browser is signed out, this one too. You sign back in with a code by e-mail."
          confirmLabel="Sign out everywhere"
          isPending={globalSignOut.isPending}
          onConfirm={() => globalSignOut.mutate({})}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Page>
  );
};
