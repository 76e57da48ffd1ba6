import {type FC} from 'react';
import {CodeEntryPage} from '@/components/screens/common/CodeEntryPage/CodeEntryPage';
import {requestSignInCode, verifySignInCode} from '@/generated/sdk.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {useRuntime} from '@/hooks/useRuntime';
import {type ScreenProps} from '@/routes/defineScreen';

export const CodeEntryScreen: FC<ScreenProps<'CodeEntry'>> = ({route}) => {
  const {email} = route.params;
  const {session} = useRuntime();
  const goBack = useGoBack();
  const signIn = async (code: string): Promise<void> => {
    const {data} = await verifySignInCode({body: {email, code}});
    await session.startSession(data.token);
  };
  return (
    <CodeEntryPage
      title="Check your e-mail"
      email={email}
      codeLabel="Sign-in code"
      submitLabel="Sign in"
      verifyCode={signIn}
      resendCode={() => requestSignInCode({body: {email}})}
      onChangeEmail={goBack}
    />
  );
};
