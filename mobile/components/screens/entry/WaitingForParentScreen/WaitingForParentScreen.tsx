import {formatLocalDate} from '@repside/contract/formatTime';
import {getFirstName} from '@repside/contract/people';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {HeroBanner} from '@/components/blocks/HeroBanner/HeroBanner';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {getConsentRequestOptions} from '@/generated/@tanstack/react-query.gen';
import {type ConsentRequest} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useSignOut} from '@/hooks/useSignOut';
import {type ScreenProps} from '@/routes/defineScreen';
import {formatVenueTime} from '@/utils/displayTime';
import {ParentEmailForm} from './components/ParentEmailForm';
import {SentRequestCard} from './components/SentRequestCard';

const RequestStatus: FC<ConsentRequest> = ({status, parentEmail}) => {
  if (status === 'revoked') return <Callout variant="waiting" title="Your parent locked this account" text="Talk to them. They can unlock it in their Repside app, under Family." />;
  return status === 'not_sent' || !parentEmail ? <ParentEmailForm /> : <SentRequestCard status={status} email={parentEmail} />;
};

export const WaitingForParentScreen: FC<ScreenProps<'WaitingForParent'>> = ({navigation}) => {
  const {name, birthDate} = useMember();
  const signOut = useSignOut();
  const query = useQuery(getConsentRequestOptions());
  const removalAt = query.data?.removalAt;
  return (
    <Page leading="none" title={<Logo />} actions={<IconButton icon="logout" label="Sign out" tone="muted" onPress={signOut} />}>
      <ScrollArea isRefreshable>
        <HeroBanner icon="timer-sand" title="Waiting for parent" text={`${getFirstName(name)}, a parent or guardian has to say yes before you can use Repside.`} />
        <QueryView query={query} skeletonRowCount={1}>{(request) => <RequestStatus {...request} />}</QueryView>
        <Card>
          <RowGroup>
            {query.data?.status !== 'revoked' && (
              <ListRow icon="cake-variant-outline" title="We’ll ask them for your birth date" subtitle={`You told us ${formatLocalDate(birthDate, 'date')}`} />
            )}
            {removalAt && <ListRow icon="delete-clock-outline" title={`They have until ${formatVenueTime(removalAt, 'monthDay')}`} subtitle="After that, we delete this account" />}
            <ListRow icon="shield-lock-outline" title="Privacy notice" onPress={() => navigation.navigate('Privacy')} />
          </RowGroup>
        </Card>
      </ScrollArea>
    </Page>
  );
};
