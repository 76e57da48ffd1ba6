import {newChildSchema} from '@repside/contract/inputs/family';
import {CARD_CHECK_CENTS, formatMoney} from '@repside/contract/money';
import {CONSENT_AGE, getFirstName} from '@repside/contract/people';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {TextField} from '@/components/blocks/TextField/TextField';
import {BirthDateField} from '@/components/screens/common/BirthDateField/BirthDateField';
import {getFamilyOptions} from '@/generated/@tanstack/react-query.gen';
import {addChild} from '@/generated/sdk.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';
import {showToast} from '@/utils/toasts';

const FACTS: Fact[] = [
  {icon: 'cellphone-off', title: 'No e-mail or phone needed', text: 'You book, pay and join teams for them from your account.'},
  {
    icon: 'shield-account-outline',
    title: `Under ${CONSENT_AGE}, we need your consent`,
    text: `Next comes a short notice and a ${formatMoney(CARD_CHECK_CENTS)} card check, which we refund.`,
  },
];

export const AddChildScreen: FC<ScreenProps<'AddChild'>> = ({navigation}) => {
  const goBack = useGoBack();
  // Pickers leave such children out, so a parent who did not finish the consent comes back here.
  const unconsentedChildren = useQuery(getFamilyOptions()).data?.children.filter(({consent}) => consent === 'missing') ?? [];
  const form = useRequestForm({
    defaultValues: {name: '', birthDate: ''},
    schema: newChildSchema,
    sendRequest: (body) => addChild({body}),
    onSuccess({data}, {name}) {
      if (data.needsConsent) return navigation.replace('GiveConsent', {childId: data.id});
      showToast({kind: 'success', title: `${getFirstName(name)} is in your family`});
      goBack();
    },
  });
  return (
    <FormPage leading="close" title="Add a child" form={form} submitLabel="Add child">
      {unconsentedChildren.map(({id, name}) => (
        <Card key={id} className="py-5">
          <ListRow
            leading={<Avatar name={name} />}
            title={`Finish adding ${getFirstName(name)}`}
            subtitle="Only your consent is missing"
            onPress={() => navigation.replace('GiveConsent', {childId: id})}
          />
        </Card>
      ))}
      <form.Field name="name">{(field) => <TextField label="Child’s full name" autoCapitalize="words" autoComplete="off" {...bindField(field)} />}</form.Field>
      <form.Field name="birthDate">{(field) => <BirthDateField label="Child’s birth date" {...bindField(field)} />}</form.Field>
      <Card className="mt-5"><FactList facts={FACTS} /></Card>
    </FormPage>
  );
};
