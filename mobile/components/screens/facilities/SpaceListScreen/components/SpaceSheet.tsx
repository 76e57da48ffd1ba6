import {type SpaceInput, spaceInputSchema} from '@repside/contract/inputs/facilities';
import {useMutation} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {MultiChipField} from '@/components/blocks/MultiChipField/MultiChipField';
import {TextField} from '@/components/blocks/TextField/TextField';
import {removeFacilitySpaceMutation} from '@/generated/@tanstack/react-query.gen';
import {addFacilitySpace, updateFacilitySpace} from '@/generated/sdk.gen';
import {type FacilitySettings, type FacilitySpace} from '@/generated/types.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {SPORT_OPTIONS} from '@/utils/sportIcons';

/** After `Cage 3`, suggests `Cage 4` with the same sports. */
function suggestSpace({spaces, sports}: FacilitySettings): SpaceInput {
  const lastSpace = spaces.at(-1);
  if (!lastSpace) return {name: '', sports};
  return {name: /\d$/.test(lastSpace.name) ? lastSpace.name.replace(/\d+$/, (number) => String(Number(number) + 1)) : '', sports: lastSpace.sports};
}

/** Edits `space`, or adds one without it. */
export const SpaceSheet: FC<{settings: FacilitySettings; space?: FacilitySpace; onClose(): void}> = ({settings, space, onClose}) => {
  const {id} = settings;
  const [isRemoving, setIsRemoving] = useState(false);
  const remove = useMutation({...removeFacilitySpaceMutation(), onSettled: onClose});
  const form = useRequestForm({
    defaultValues: space ? pick(space, ['name', 'sports']) : suggestSpace(settings),
    schema: spaceInputSchema,
    sendRequest: (body) => (space ? updateFacilitySpace({path: {id, spaceId: space.id}, body}) : addFacilitySpace({path: {id}, body})),
    onSuccess: onClose,
  });
  if (space && isRemoving) {
    return (
      <ConfirmSheet
        title={`Remove ${space.name}?`}
        text="It takes no more bookings. Its past sessions stay in your figures. Move any upcoming sessions to another space first."
        confirmLabel="Remove space"
        isPending={remove.isPending}
        onConfirm={() => remove.mutate({path: {id, spaceId: space.id}})}
        onClose={onClose}
      />
    );
  }
  const sportOptions = SPORT_OPTIONS.filter(({value}) => settings.sports.includes(value));
  return (
    <FormSheet form={form} title={space ? 'Edit space' : 'Add a space'} submitLabel="Save space" onClose={onClose}>
      <form.Field name="name">{(field) => <TextField label="Name" placeholder="Court 1" autoCapitalize="words" {...bindField(field)} />}</form.Field>
      <form.Field name="sports">{(field) => <MultiChipField label="Sports" options={sportOptions} {...bindField(field)} />}</form.Field>
      {space && <Button variant="quiet" label="Remove this space" onPress={() => setIsRemoving(true)} />}
    </FormSheet>
  );
};
