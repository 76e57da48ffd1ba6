import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES} from '@repside/contract/inputs/auth';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {requestSignInCodeMutation, verifySignInCodeMutation} from '@/generated/@tanstack/react-query.gen';
import {useRuntime} from '@/hooks/useRuntime';
import {type ScreenProps} from '@/routes/defineScreen';
import {parseRequestError} from '@/utils/requestErrors';
import {showToast} from '@/utils/toasts';
import {CodeInput} from './components/CodeInput';

export const CodeEntryScreen: FC<ScreenProps<'CodeEntry'>> = ({route}) => {
  const {email} = route.params;
  const {session} = useRuntime();
  const [code, setCode] = useState('');
  const verification = useMutation({...verifySignInCodeMutation(), meta: {skipErrorToast: true}, onSuccess: ({token}) => session.startSession(token)});
  const resend = useMutation({
    ...requestSignInCodeMutation(),
    onSuccess() {
      verification.reset();
      showToast({kind: 'success', title: 'We sent a new code'});
    },
  });
  const handleChange = (newCode: string): void => {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) verification.mutate({body: {email, code: newCode}});
  };
  const footer = <SubmitButton label="Sign in" isPending={verification.isPending} onPress={() => verification.mutate({body: {email, code}})} />;
  return (
    <Page title="Check your e-mail" footer={footer}>
      <ScrollArea className="gap-20">
        <Typography>We sent a code to <Typography variant="strong">{email}</Typography>. It works for {SIGN_IN_CODE_TTL_MINUTES} minutes.</Typography>
        <FieldFrame label="Sign-in code" error={verification.error ? parseRequestError(verification.error).message : undefined}>
          <CodeInput key={resend.submittedAt} onChange={handleChange} />
        </FieldFrame>
        <SubmitButton variant="quiet" label="Send a new code" isPending={resend.isPending} onPress={() => resend.mutate({body: {email}})} />
      </ScrollArea>
    </Page>
  );
};
