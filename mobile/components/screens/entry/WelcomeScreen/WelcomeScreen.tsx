import {codeRequestSchema} from '@repside/contract/inputs/auth';
import {type FC} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {EmailField} from '@/components/blocks/EmailField/EmailField';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {requestSignInCode} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';
import {WelcomeBanner} from './components/WelcomeBanner';

const BENEFITS = [
  {icon: 'check-decagram-outline', title: 'Verified trainers', subtitle: 'ID and background certificate on file'},
  {icon: 'credit-card-check-outline', title: 'Pay on confirm', subtitle: 'No charge until the trainer says yes'},
  {icon: 'account-group-outline', title: 'Teams and facilities', subtitle: 'Games, practices and sessions in one agenda'},
] as const;

export const WelcomeScreen: FC<ScreenProps<'Welcome'>> = ({navigation}) => {
  const form = useRequestForm({
    defaultValues: {email: ''},
    schema: codeRequestSchema,
    sendRequest: (body) => requestSignInCode({body}),
    onSuccess: (result, {email}) => navigation.navigate('CodeEntry', {email}),
  });
  const footer = (
    <View className="gap-15 pt-5">
      <form.Field name="email">
        {(field) => (
          <EmailField
            label="E-mail"
            hint="New or returning: we’ll send you a code. No password."
            autoComplete="email"
            onSubmitEditing={() => form.handleSubmit()}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <FormButton form={form} label="Send me a code" />
    </View>
  );
  return (
    <Page leading="none" title={<Logo />} actions={<Button variant="quiet" label="Privacy" className="px-10" onPress={() => navigation.navigate('Privacy')} />} footer={footer}>
      <ScrollArea>
        <WelcomeBanner />
        <Card>
          <RowGroup>{BENEFITS.map(({icon, ...row}) => <ListRow key={icon} leading={<Icon name={icon} size={26} tone="link" />} {...row} />)}</RowGroup>
        </Card>
      </ScrollArea>
    </Page>
  );
};
