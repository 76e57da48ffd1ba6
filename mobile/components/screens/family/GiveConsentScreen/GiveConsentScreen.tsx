import {consentChoicesSchema} from '@repside/contract/inputs/family';
import {getFirstName} from '@repside/contract/people';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {getChildOptions} from '@/generated/@tanstack/react-query.gen';
import {startChildConsent} from '@/generated/sdk.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';
import {CardCheckSheet} from '../CardCheckSheet/CardCheckSheet';
import {ConsentNotice} from '../ConsentNotice/ConsentNotice';
import {PostingSwitch} from '../PostingSwitch/PostingSwitch';

export const GiveConsentScreen: FC<ScreenProps<'GiveConsent'>> = ({route}) => {
  const path = {id: route.params.childId};
  const goBack = useGoBack();
  const query = useQuery(getChildOptions({path}));
  const [token, setToken] = useState<string>();
  const form = useRequestForm({
    defaultValues: {isGuardian: false, allowsPosting: false},
    schema: consentChoicesSchema,
    sendRequest: (body) => startChildConsent({path, body}),
    onSuccess: ({data}) => setToken(data.token),
  });
  const childName = query.data && getFirstName(query.data.name);
  const footer = childName && (
    <>
      <form.Field name="isGuardian">{(field) => <SwitchRow label={`I’m ${childName}’s parent or legal guardian, and I agree`} {...bindField(field)} />}</form.Field>
      <FormButton form={form} label="Continue to card check" />
    </>
  );
  return (
    <Page leading="close" title="Parental consent" footer={footer}>
      <ScrollArea>
        <QueryView query={query}>
          {() => (
            <>
              <ConsentNotice />
              <Card className="py-10"><form.Field name="allowsPosting">{(field) => <PostingSwitch {...bindField(field)} />}</form.Field></Card>
            </>
          )}
        </QueryView>
      </ScrollArea>
      {token !== undefined && <CardCheckSheet token={token} onPassed={goBack} onClose={() => setToken(undefined)} />}
    </Page>
  );
};
