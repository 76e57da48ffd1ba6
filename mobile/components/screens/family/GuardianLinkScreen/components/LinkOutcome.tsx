import {useNavigation} from '@react-navigation/native';
import {CARD_CHECK_CENTS, formatMoney} from '@repside/contract/money';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';
import {HeroBanner} from '@/components/blocks/HeroBanner/HeroBanner';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {requestSignInCodeMutation} from '@/generated/@tanstack/react-query.gen';
import {type GuardianLink} from '@/generated/types.gen';
import {useAccount} from '@/hooks/useAccount';
import {useGoBack} from '@/hooks/useGoBack';

const REFUND_FACT: Fact = {
  icon: 'credit-card-refund-outline',
  title: `Your ${formatMoney(CARD_CHECK_CENTS)} is on its way back`,
  text: 'Your bank may take a few days to show the refund.',
};

function describeOutcome({status, email}: GuardianLink, signedInEmail: string | undefined): Required<Fact> & {facts: Fact[]} {
  if (status === 'declined') return {icon: 'close', title: 'Request declined', text: 'Nothing was linked, and this link no longer works.', facts: []};
  if (status === 'awaiting_approval') {
    return {icon: 'account-clock-outline', title: 'Nearly there', text: 'A current guardian has to approve. We’ll e-mail you if they do.', facts: [REFUND_FACT]};
  }
  const signInFact: Fact = {icon: 'email-check-outline', title: 'Your account is ready', text: `Sign in with ${email}, here or in the app. There’s no password.`};
  const facts: Fact[] = [
    ...(email === signedInEmail ? [] : [signInFact]),
    {icon: 'human-male-female-child', title: 'Manage it all in Family', text: 'It’s in the menu: consent, videos, other guardians and your child’s data.'},
    REFUND_FACT,
  ];
  return {icon: 'check-bold', title: 'You’re all set', text: 'Your child can use Repside, with you as their guardian.', facts};
}

export const LinkOutcome: FC<{link: GuardianLink}> = ({link}) => {
  const {email} = link;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const account = useAccount();
  const codeRequest = useMutation({
    ...requestSignInCodeMutation(),
    onSuccess: () => navigation.reset({index: 1, routes: [{name: 'Welcome'}, {name: 'CodeEntry', params: {email}}]}),
  });
  const {facts, ...headline} = describeOutcome(link, account?.email);
  const footer = !account && link.status === 'accepted'
    ? <SubmitButton label="Send me a sign-in code" isPending={codeRequest.isPending} onPress={() => codeRequest.mutate({body: {email}})} />
    : <Button label="Done" onPress={goBack} />;
  return (
    <Page leading="close" title={<Logo size={32} />} footer={footer}>
      <ScrollArea isRefreshable>
        <HeroBanner {...headline} />
        {facts.length > 0 && <Card><FactList facts={facts} /></Card>}
      </ScrollArea>
    </Page>
  );
};
