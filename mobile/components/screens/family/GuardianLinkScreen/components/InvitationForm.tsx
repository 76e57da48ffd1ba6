import {linkAnswerSchema} from '@repside/contract/inputs/family';
import {getFirstName} from '@repside/contract/people';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {TextField} from '@/components/blocks/TextField/TextField';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {BirthDateField} from '@/components/screens/common/BirthDateField/BirthDateField';
import {CardCheckSheet} from '@/components/screens/family/CardCheckSheet/CardCheckSheet';
import {PostingSwitch} from '@/components/screens/family/PostingSwitch/PostingSwitch';
import {answerGuardianLink} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type OpenLinkProps} from '../types/OpenLinkProps';
import {InvitationNotice} from './InvitationNotice';

/** Shows the notice first, and then the questions. */
export const InvitationForm: FC<OpenLinkProps> = (props) => {
  const {token, link, invitation} = props;
  const childName = getFirstName(invitation.childName);
  const [step, setStep] = useState<'notice' | 'questions' | 'card_check'>('notice');
  const showQuestions = (): void => setStep('questions');
  const form = useRequestForm({
    defaultValues: {childBirthDate: '', adult: invitation.hasAccount ? null : {name: '', birthDate: ''}, isGuardian: false, allowsPosting: false},
    schema: linkAnswerSchema,
    sendRequest: (body) => answerGuardianLink({path: {token}, body}),
    onSuccess: () => setStep('card_check'),
  });
  if (step === 'notice') return <InvitationNotice {...props} onContinue={showQuestions} />;
  return (
    <FormPage leading="close" title="Confirm it’s you" form={form} submitLabel="Continue to card check">
      <Card>
        <form.Field name="childBirthDate">
          {(field) => <BirthDateField label={`${childName}’s birth date`} hint="It shows that this link reached the right person" {...bindField(field)} />}
        </form.Field>
      </Card>
      <Card title="Your account">
        <Typography tone="muted">
          {invitation.hasAccount ? `${childName} is added to your Repside account,` : 'We set up a free parent account for'} {link.email}.
        </Typography>
        {!invitation.hasAccount && (
          <>
            <form.Field name="adult.name">
              {(field) => <TextField label="Your full name" autoComplete="name" {...bindField(field)} value={field.state.value ?? ''} />}
            </form.Field>
            <form.Field name="adult.birthDate">
              {(field) => <BirthDateField label="Your birth date" {...bindField(field)} value={field.state.value ?? ''} />}
            </form.Field>
          </>
        )}
      </Card>
      <Card title="Your decision" trailing={<TextLink label="Reread notice" onPress={() => setStep('notice')} />}>
        <RowGroup>
          <form.Field name="isGuardian">
            {(field) => <SwitchRow label={`I’m ${childName}’s parent or legal guardian, and I agree`} className="py-10" {...bindField(field)} />}
          </form.Field>
          {link.kind === 'consent' && <form.Field name="allowsPosting">{(field) => <PostingSwitch className="py-10" {...bindField(field)} />}</form.Field>}
        </RowGroup>
      </Card>
      {step === 'card_check' && <CardCheckSheet token={token} onPassed={showQuestions} onClose={showQuestions} />}
    </FormPage>
  );
};
