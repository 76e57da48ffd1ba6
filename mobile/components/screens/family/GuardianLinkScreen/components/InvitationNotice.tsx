import {CONSENT_AGE, getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {HeroBanner} from '@/components/blocks/HeroBanner/HeroBanner';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {ConsentNotice} from '@/components/screens/family/ConsentNotice/ConsentNotice';
import {declineGuardianLinkMutation} from '@/generated/@tanstack/react-query.gen';
import {type OpenLinkProps} from '../types/OpenLinkProps';

export const InvitationNotice: FC<OpenLinkProps & {onContinue(): void}> = ({token, link, invitation: {childName, senderName}, onContinue}) => {
  const [isDeclining, setIsDeclining] = useState(false);
  const decline = useMutation(declineGuardianLinkMutation());
  const headline = link.kind === 'consent'
    ? {title: `${childName} needs your consent`, text: `${getFirstName(childName)} is under ${CONSENT_AGE}, and gave us your e-mail so that we could ask you.`}
    : {title: `Be ${childName}’s guardian`, text: `${senderName} gave us your e-mail, so that you can book, pay and answer team events.`};
  const footer = (
    <View className="flex-row gap-10">
      <Button variant="secondary" label="Decline" className="flex-1" onPress={() => setIsDeclining(true)} />
      <Button label="Continue" className="flex-1" onPress={onContinue} />
    </View>
  );
  return (
    <Page leading="close" title={<Logo size={32} />} footer={footer}>
      <ScrollArea>
        <HeroBanner icon="human-male-female-child" {...headline} />
        <ConsentNotice isForTeen={link.kind === 'teen'} />
      </ScrollArea>
      {isDeclining && (
        <ConfirmSheet
          title="Decline this request?"
          text={`The link stops working, and ${getFirstName(senderName)} sees that you said no.`}
          confirmLabel="Decline request"
          isPending={decline.isPending}
          onConfirm={() => decline.mutate({path: {token}})}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Page>
  );
};
