import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES} from '@repside/contract/inputs/auth';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page, type PageProps} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {SubmitRow} from '@/components/blocks/SubmitRow/SubmitRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {parseRequestError} from '@/utils/requestErrors';
import {showToast} from '@/utils/toasts';
import {CodeInput} from './components/CodeInput';

interface CodeEntryPageProps extends Pick<PageProps, 'title' | 'leading'> {
  email: string;
  codeLabel: string;
  submitLabel: string;
  verifyCode(code: string): Promise<unknown>;
  resendCode(): Promise<unknown>;
  onChangeEmail(): void;
}

const RESEND_ROW = {icon: 'email-sync-outline', title: 'Send a new code'} as const;

/** Takes a code that was e-mailed to `email`, and verifies it as soon as it is complete. */
export const CodeEntryPage: FC<CodeEntryPageProps> = ({email, codeLabel, submitLabel, verifyCode, resendCode, onChangeEmail, ...page}) => {
  const [code, setCode] = useState('');
  const verification = useMutation({mutationFn: verifyCode, meta: {skipErrorToast: true}});
  const resend = useMutation({
    mutationFn: resendCode,
    onSuccess() {
      verification.reset();
      setCode('');
      showToast({kind: 'success', title: 'We sent a new code'});
    },
  });
  const handleChange = (newCode: string): void => {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) verification.mutate(newCode);
  };
  return (
    <Page {...page} footer={<SubmitButton label={submitLabel} isPending={verification.isPending} onPress={() => verification.mutate(code)} />}>
      <ScrollArea className="gap-20">
        <Typography>We sent a code to <Typography variant="strong">{email}</Typography>. It works for {SIGN_IN_CODE_TTL_MINUTES} minutes.</Typography>
        <FieldFrame label={codeLabel} error={verification.error ? parseRequestError(verification.error).message : undefined}>
          <CodeInput key={resend.submittedAt} onChange={handleChange} />
        </FieldFrame>
        <Card title="No code? Look in spam first">
          <RowGroup>
            {resend.isPending
              ? <ListRow {...RESEND_ROW} subtitle="Sending…" />
              : <SubmitRow {...RESEND_ROW} subtitle="The earlier one stops working" onPress={resend.mutate} />}
            <ListRow icon="pencil-outline" title="Use another address" onPress={onChangeEmail} />
          </RowGroup>
        </Card>
      </ScrollArea>
    </Page>
  );
};
