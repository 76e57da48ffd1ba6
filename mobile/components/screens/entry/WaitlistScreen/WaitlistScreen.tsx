import {CONSENT_AGE} from '@repside/contract/people';
import {CONSENT_WAIT_DAYS} from '@repside/contract/privacy';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {HeroBanner} from '@/components/blocks/HeroBanner/HeroBanner';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {LaunchStatesCard} from '@/components/screens/about/LaunchStatesCard/LaunchStatesCard';
import {useMember} from '@/hooks/useAccount';
import {useSignOut} from '@/hooks/useSignOut';
import {type ScreenProps} from '@/routes/defineScreen';
import {WaitlistAccountCard} from './components/WaitlistAccountCard';

export const WaitlistScreen: FC<ScreenProps<'Waitlist'>> = ({navigation}) => {
  const {age, city, state} = useMember();
  const signOut = useSignOut();
  return (
    <Page leading="none" title={<Logo />} actions={<IconButton icon="logout" label="Sign out" tone="muted" onPress={signOut} />}>
      <ScrollArea isRefreshable>
        <HeroBanner icon="map-clock-outline" title="You’re on the waitlist" text={`Repside isn’t in ${city}, ${state} yet. We’ll write to you once, on the day that it opens.`} />
        <LaunchStatesCard />
        {age < CONSENT_AGE
          ? <Callout variant="waiting" title="Ask a parent to join the waitlist" text={`We keep a child’s details for only ${CONSENT_WAIT_DAYS} days without a parent’s consent.`} />
          : <WaitlistAccountCard />}
        <Button variant="quiet" label="Privacy notice" onPress={() => navigation.navigate('Privacy')} />
      </ScrollArea>
    </Page>
  );
};
