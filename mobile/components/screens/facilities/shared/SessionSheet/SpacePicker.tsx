import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listSessionSpacesOptions, setSessionSpaceMutation} from '@/generated/@tanstack/react-query.gen';
import {showToast} from '@/utils/toasts';

const UNAVAILABLE_STATES = [{state: 'booked', label: 'Booked'}, {state: 'blocked', label: 'Blocked'}] as const;

export const SpacePicker: FC<{facilityId: string; bookingId: string; onMoved(): void}> = ({facilityId, bookingId, onMoved}) => {
  const path = {id: facilityId, bookingId};
  const query = useQuery({...listSessionSpacesOptions({path}), meta: {skipPersistence: true}});
  const [selectedId, setSelectedId] = useState<string>();
  const freeSpaces = query.data?.filter(({state}) => state === 'free') ?? [];
  const target = freeSpaces.find(({id}) => id === selectedId);
  const move = useMutation({
    ...setSessionSpaceMutation(),
    onSuccess() {
      showToast({kind: 'success', title: 'Session moved', text: 'The trainer and the family have been told.'});
      onMoved();
    },
  });
  return (
    <QueryView query={query} skeletonRowCount={1}>
      {(spaces) => (
        <>
          <View className="gap-2">
            {freeSpaces.length > 0
              ? <ChipField label="Move to a free space" options={freeSpaces.map(({id, name}) => ({value: id, label: name}))} value={selectedId} onChange={setSelectedId} />
              : <Callout text="No other space for this sport is free at that time." className="mb-5" />}
            {UNAVAILABLE_STATES.map(({state, label}) => {
              const names = spaces.filter((space) => space.state === state).map(({name}) => name);
              return names.length > 0 && <Typography key={state} variant="caption">{label} then: {names.join(', ')}</Typography>;
            })}
          </View>
          {freeSpaces.length > 0 && (
            <SubmitButton
              label={target ? `Move to ${target.name}` : 'Move session'}
              isDisabled={!target}
              isPending={move.isPending}
              onPress={() => target && move.mutate({path, body: {spaceId: target.id}})}
            />
          )}
        </>
      )}
    </QueryView>
  );
};
