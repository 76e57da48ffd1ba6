import {type FC} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {useMember} from '@/hooks/useAccount';
import {useSignOut} from '@/hooks/useSignOut';

export const WaitlistScreen: FC = () => {
  const {city, state} = useMember();
  const signOut = useSignOut();
  return (
    <Page leading="none" title={<Logo />}>
      <ScrollArea isRefreshable className="justify-center">
        <EmptyState icon="map-clock-outline" title="You’re on the waitlist" text={`Repside isn’t in ${city}, ${state} yet.`} action={{label: 'Sign out', onPress: signOut}} />
      </ScrollArea>
    </Page>
  );
};
