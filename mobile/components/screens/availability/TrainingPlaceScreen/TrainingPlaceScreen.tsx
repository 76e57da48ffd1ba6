import {trainingLocationSchema} from '@repside/contract/inputs/availability';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {TextField} from '@/components/blocks/TextField/TextField';
import {addTrainingLocation, removeTrainingLocation, updateTrainingLocation} from '@/generated/sdk.gen';
import {type SessionLocation} from '@/generated/types.gen';
import {useGoBack} from '@/hooks/useGoBack';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';
import {AvailabilityLoader} from '../AvailabilityLoader/AvailabilityLoader';
import {RemoveButton} from '../RemoveButton/RemoveButton';

const TrainingPlaceForm: FC<{location: SessionLocation | undefined}> = ({location}) => {
  const goBack = useGoBack();
  const form = useRequestForm({
    defaultValues: {name: location?.name ?? '', address: location?.address ?? ''},
    schema: trainingLocationSchema,
    sendRequest: (body) => (location ? updateTrainingLocation({path: {id: location.id}, body}) : addTrainingLocation({body})),
    onSuccess: goBack,
  });
  return (
    <FormPage form={form} leading="close" title={location ? 'Edit place' : 'Add a place'} submitLabel="Save place">
      <form.Field name="name">{(field) => <TextField label="Name" placeholder="Park, gym or field" autoCapitalize="words" {...bindField(field)} />}</form.Field>
      <form.Field name="address">
        {(field) => <TextField label="Address" placeholder="Street, city and state" autoComplete="street-address" hint="Used for directions" {...bindField(field)} />}
      </form.Field>
      <Callout text="Places are shown on your profile. Choose somewhere that parents can watch the session." />
      {location && (
        <RemoveButton
          label="Remove this place"
          text="Families won’t be able to choose it. Sessions that are already booked there stay as they are."
          sendRequest={() => removeTrainingLocation({path: {id: location.id}}).then(() => form.reset())}
          onRemoved={goBack}
        />
      )}
    </FormPage>
  );
};

export const TrainingPlaceScreen: FC<ScreenProps<'TrainingPlace'>> = ({route}) => (
  <AvailabilityLoader title="Place">
    {({locations}) => <TrainingPlaceForm location={locations.find(({id}) => id === route.params?.locationId)} />}
  </AvailabilityLoader>
);
