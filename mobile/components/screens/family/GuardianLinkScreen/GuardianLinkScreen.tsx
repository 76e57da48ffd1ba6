import {GUARDIAN_LINK_TTL_DAYS} from '@repside/contract/privacy';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {getGuardianLinkOptions} from '@/generated/@tanstack/react-query.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {InvitationForm} from './components/InvitationForm';
import {LinkOutcome} from './components/LinkOutcome';

const EXPIRED_TEXT = `A link lasts ${GUARDIAN_LINK_TTL_DAYS} days. It also stops when a newer one is sent, or after too many wrong birth dates. Ask the sender for a new one.`;

export const GuardianLinkScreen: FC<ScreenProps<'GuardianLink'>> = ({route}) => {
  const {token} = route.params;
  const goBack = useGoBack();
  const query = useQuery({...getGuardianLinkOptions({path: {token}}), meta: {skipPersistence: true}});
  const isExpired = isAccessDenied(query.error);
  const link = isExpired ? undefined : query.data;
  if (link) return link.invitation ? <InvitationForm key={token} token={token} link={link} invitation={link.invitation} /> : <LinkOutcome link={link} />;
  return (
    <Page leading="close" title={<Logo size={32} />} footer={isExpired && <Button label="Open Repside" onPress={goBack} />}>
      <ScrollArea>
        {isExpired ? <EmptyState icon="link-variant-off" title="This link no longer works" text={EXPIRED_TEXT} /> : <QueryView query={query}>{() => null}</QueryView>}
      </ScrollArea>
    </Page>
  );
};
