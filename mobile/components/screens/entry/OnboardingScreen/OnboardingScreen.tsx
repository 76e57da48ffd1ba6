import {useStore} from '@tanstack/react-form';
import {type FC} from 'react';
import {View} from 'react-native';
import {EmailField} from '@/components/blocks/EmailField/EmailField';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextField} from '@/components/blocks/TextField/TextField';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {BirthDateField} from '@/components/screens/common/BirthDateField/BirthDateField';
import {UsernameField} from '@/components/screens/common/UsernameField/UsernameField';
import {ZipField} from '@/components/screens/common/ZipField/ZipField';
import {completeOnboarding} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {useSignOut} from '@/hooks/useSignOut';
import {type ScreenProps} from '@/routes/defineScreen';
import {RolePick} from './components/RolePick';
import {SelectedRoleCard} from './components/SelectedRoleCard';
import {ROLE_OPTIONS} from './roleOptions';
import {hasGuardianField, SIGN_UP_DEFAULTS, signUpFormSchema} from './signUpForm';

export const OnboardingScreen: FC<ScreenProps<'Onboarding'>> = ({navigation}) => {
  const signOut = useSignOut();
  const form = useRequestForm({
    defaultValues: SIGN_UP_DEFAULTS,
    schema: signUpFormSchema,
    sendRequest: (body) => completeOnboarding({body}),
  });
  const role = useStore(form.store, (state) => state.values.role);
  const roleOption = ROLE_OPTIONS.find((option) => option.role === role);
  const showsGuardianField = useStore(form.store, (state) => hasGuardianField(state.values));
  const actions = <IconButton icon="logout" label="Sign out" tone="muted" onPress={signOut} />;
  if (!roleOption) {
    return <Page leading="none" title="What brings you here?" actions={actions}><RolePick onPick={(picked) => form.setFieldValue('role', picked)} /></Page>;
  }
  return (
    <Page leading="none" title="About you" actions={actions} footer={<FormButton form={form} label="Create my account" />}>
      <ScrollArea className="gap-15">
        <SelectedRoleCard option={roleOption} onChange={() => form.setFieldValue('role', null)} />
        <form.Field name="name">
          {(field) => <TextField label="Full name" autoComplete="name" hint={role === 'trainer' ? 'As printed on your ID' : undefined} {...bindField(field)} />}
        </form.Field>
        <form.Field name="username">{(field) => <UsernameField {...bindField(field)} />}</form.Field>
        <form.Field name="birthDate">{(field) => <BirthDateField label="Birth date" {...bindField(field)} />}</form.Field>
        <form.Field name="zip">{(field) => <ZipField hint="Sets your city and state" {...bindField(field)} />}</form.Field>
        {showsGuardianField && (
          <form.Field name="guardianEmail">
            {(field) => (
              <EmailField
                label="Parent’s or guardian’s e-mail"
                hint="We’ll send them a link, so they can book and pay for you. You can add it later."
                {...bindField(field)}
              />
            )}
          </form.Field>
        )}
        <View className="flex-row items-center gap-15">
          <Typography variant="caption" className="flex-1">We use these details only to run Repside, and we never sell them.</Typography>
          <TextLink label="Privacy notice" onPress={() => navigation.navigate('Privacy')} />
        </View>
      </ScrollArea>
    </Page>
  );
};
