import {StackActions, useNavigation} from '@react-navigation/native';
import {type FacilityInput, facilityInputSchema} from '@repside/contract/inputs/facilities';
import {useStore} from '@tanstack/react-form';
import {pick} from 'es-toolkit';
import {type FC} from 'react';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {MultiChipField} from '@/components/blocks/MultiChipField/MultiChipField';
import {TextField} from '@/components/blocks/TextField/TextField';
import {PhotoField} from '@/components/screens/common/PhotoField/PhotoField';
import {ZipField} from '@/components/screens/common/ZipField/ZipField';
import {createFacility, updateFacility} from '@/generated/sdk.gen';
import {type FacilitySettings} from '@/generated/types.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {useSelectedFacility} from '@/hooks/useSelectedFacility';
import {type ScreenProps} from '@/routes/defineScreen';
import {SPORT_OPTIONS} from '@/utils/sportIcons';
import {showToast} from '@/utils/toasts';
import {SettingsGate} from '../shared/SettingsGate';

const EMPTY_FACILITY: FacilityInput = {name: '', logoImageId: null, street: '', zip: '', sports: [], description: ''};

/** Edits `settings`, or creates a facility without them. */
const DetailsForm: FC<{settings?: FacilitySettings}> = ({settings}) => {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const {selectFacility} = useSelectedFacility();
  const form = useRequestForm({
    defaultValues: settings ? pick(settings, ['name', 'logoImageId', 'street', 'zip', 'sports', 'description']) : EMPTY_FACILITY,
    schema: facilityInputSchema,
    sendRequest: (body) => (settings ? updateFacility({path: {id: settings.id}, body}) : createFacility({body})),
    onSuccess({data: facility}) {
      showToast({kind: 'success', title: `${facility.name} saved`});
      if (settings) return goBack();
      selectFacility(facility.id);
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
    },
  });
  const name = useStore(form.store, (state) => state.values.name);
  return (
    <FormPage leading="close" form={form} title={settings ? 'Facility details' : 'Add a facility'} submitLabel={settings ? 'Save details' : 'Add facility'}>
      <form.Field name="name">{(field) => <TextField label="Facility name" autoCapitalize="words" {...bindField(field)} />}</form.Field>
      <form.Field name="street">{(field) => <TextField label="Street address" autoComplete="street-address" {...bindField(field)} />}</form.Field>
      <form.Field name="zip">{(field) => <ZipField hint="Sets the city and the time zone" {...bindField(field)} />}</form.Field>
      <form.Field name="sports">{(field) => <MultiChipField label="Sports" options={SPORT_OPTIONS} {...bindField(field)} />}</form.Field>
      <form.Field name="logoImageId">{(field) => <PhotoField label="Logo (optional)" name={name} {...bindField(field)} />}</form.Field>
      <form.Field name="description">
        {(field) => <TextField multiline label="About (optional)" hint="Parking, the entrance, where parents can watch" {...bindField(field)} />}
      </form.Field>
    </FormPage>
  );
};

export const NewFacilityScreen: FC = () => <DetailsForm />;

export const FacilityDetailsScreen: FC<ScreenProps<'FacilityDetails'>> = ({route}) => (
  <SettingsGate title="Facility details" facilityId={route.params.facilityId}>{(settings) => <DetailsForm settings={settings} />}</SettingsGate>
);
