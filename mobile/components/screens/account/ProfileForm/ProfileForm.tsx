import {formatLocalDate} from '@repside/contract/formatTime';
import {ADULT_AGE} from '@repside/contract/people';
import {type PropsWithChildren, type ReactElement} from 'react';
import {type z} from 'zod';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {BirthDateField} from '@/components/screens/common/BirthDateField/BirthDateField';
import {PhotoField} from '@/components/screens/common/PhotoField/PhotoField';
import {UsernameField} from '@/components/screens/common/UsernameField/UsernameField';
import {ZipField} from '@/components/screens/common/ZipField/ZipField';
import {type Member} from '@/generated/types.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';

interface ProfileFormProps<Input> {
  title: string;
  /** A null `username` hides that field. */
  profile: Pick<Member, 'name' | 'username' | 'birthDate' | 'zip' | 'avatarImageId'>;
  canEditBirthDate: boolean;
  schema: z.ZodType<Input>;
  sendRequest(input: Input): Promise<unknown>;
}

export const ProfileForm = <Input,>(props: PropsWithChildren<ProfileFormProps<Input>>): ReactElement => {
  const {title, profile, canEditBirthDate, schema, sendRequest, children} = props;
  const {name, username, birthDate, zip, avatarImageId} = profile;
  const goBack = useGoBack();
  const form = useRequestForm({
    defaultValues: {name, username: username ?? '', birthDate, zip, avatarImageId},
    schema,
    sendRequest,
    onSuccess() {
      showToast({kind: 'success', title: 'Profile saved'});
      goBack();
    },
  });
  return (
    <FormPage leading="close" title={title} form={form} submitLabel="Save changes">
      <form.Field name="avatarImageId">{(field) => <PhotoField label="Photo" name={name} {...bindField(field)} />}</form.Field>
      <form.Field name="name">{(field) => <TextField label="Full name" autoCapitalize="words" {...bindField(field)} />}</form.Field>
      {username !== null && <form.Field name="username">{(field) => <UsernameField {...bindField(field)} />}</form.Field>}
      {canEditBirthDate
        ? <form.Field name="birthDate">{(field) => <BirthDateField label="Birth date" {...bindField(field)} />}</form.Field>
        : (
            <FieldFrame label="Birth date" hint={`You can’t change it until you’re ${ADULT_AGE}`}>
              <Typography variant="heading">{formatLocalDate(birthDate, 'date')}</Typography>
            </FieldFrame>
          )}
      <form.Field name="zip">{(field) => <ZipField hint="Sets the city and state" {...bindField(field)} />}</form.Field>
      {children}
    </FormPage>
  );
};
