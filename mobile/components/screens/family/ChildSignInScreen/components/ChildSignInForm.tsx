import {StackActions, useNavigation} from '@react-navigation/native';
import {type ChildSignInInput, childSignInSchema} from '@repside/contract/inputs/family';
import {getFirstName} from '@repside/contract/people';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {EmailField} from '@/components/blocks/EmailField/EmailField';
import {FactList} from '@/components/blocks/FactList/FactList';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {CodeEntryPage} from '@/components/screens/common/CodeEntryPage/CodeEntryPage';
import {UsernameField} from '@/components/screens/common/UsernameField/UsernameField';
import {createChildSignIn, requestChildSignInCode} from '@/generated/sdk.gen';
import {type ChildDetail} from '@/generated/types.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';
import {listSignInEffects} from '../listSignInEffects';

/** Takes the child's address and username, and then the code that was sent to that address. */
export const ChildSignInForm: FC<{child: ChildDetail}> = ({child}) => {
  const path = {id: child.id};
  const childName = getFirstName(child.name);
  const navigation = useNavigation();
  const [submittedInput, setSubmittedInput] = useState<ChildSignInInput>();
  const form = useRequestForm({
    defaultValues: {email: '', username: ''},
    schema: childSignInSchema,
    sendRequest: (body) => requestChildSignInCode({path, body}),
    onSuccess: (result, input) => setSubmittedInput(input),
  });

  if (submittedInput) {
    const createSignIn = async (code: string): Promise<void> => {
      await createChildSignIn({path, body: {...submittedInput, code}});
      showToast({kind: 'success', title: `${childName} can sign in`, text: submittedInput.email});
      navigation.dispatch(StackActions.popTo('Family'));
    };
    return (
      <CodeEntryPage
        leading="close"
        title="Confirm the address"
        email={submittedInput.email}
        codeLabel={`Code from ${childName}’s e-mail`}
        submitLabel="Create the sign-in"
        verifyCode={createSignIn}
        resendCode={() => requestChildSignInCode({path, body: submittedInput})}
        onChangeEmail={() => setSubmittedInput(undefined)}
      />
    );
  }
  return (
    <FormPage leading="close" title={`${childName}’s own sign-in`} form={form} submitLabel="Send the code">
      <form.Field name="email">
        {(field) => <EmailField label={`${childName}’s e-mail`} hint="We’ll send a code there, for you to enter next" autoComplete="off" {...bindField(field)} />}
      </form.Field>
      <form.Field name="username">{(field) => <UsernameField {...bindField(field)} />}</form.Field>
      <Card className="mt-5"><FactList facts={listSignInEffects(childName, child.age)} /></Card>
    </FormPage>
  );
};
