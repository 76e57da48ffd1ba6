import {playerDetailsSchema} from '@repside/contract/inputs/teams';
import {useMutation} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {TextField} from '@/components/blocks/TextField/TextField';
import {removeTeamMemberMutation} from '@/generated/@tanstack/react-query.gen';
import {updateTeamMember} from '@/generated/sdk.gen';
import {type TeamPlayerRecord} from '@/generated/types.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {ContactsCard} from './ContactsCard';
import {PlayerSummary} from './PlayerSummary';

const REMOVAL_TEXTS = {
  accepted: {label: 'Remove from the team', text: 'They lose access at once, their answers and attendance are deleted, and their family is told.'},
  waiting: {label: 'Decline the request', text: 'They are told that they weren’t added. If you don’t know them, make a new invite code too.'},
  unclaimed: {label: 'Withdraw the invitation', text: 'Their place and its details are erased.'},
};

export const PlayerForm: FC<{player: TeamPlayerRecord; onDone(): void}> = ({player, onDone}) => {
  const path = {id: player.id};
  const [isRemoving, setIsRemoving] = useState(false);
  const removal = useMutation({...removeTeamMemberMutation(), onSuccess: onDone});
  const form = useRequestForm({
    defaultValues: pick(player, ['jerseyNumber', 'position', 'contactPhone']),
    schema: playerDetailsSchema,
    sendRequest: (body) => updateTeamMember({path, body}),
    onSuccess: onDone,
  });
  const {label, text} = REMOVAL_TEXTS[player.status];

  const removePlayer = (): void => {
    // Unsaved edits would otherwise make the screen ask before it closes.
    form.reset();
    removal.mutate({path});
  };

  return (
    <FormPage title="Player" form={form} submitLabel="Save changes">
      <PlayerSummary player={player} />
      <View className="flex-row gap-10">
        <form.Field name="jerseyNumber">
          {(field) => <TextField label="Jersey number" inputMode="numeric" className="w-110" {...bindField(field)} />}
        </form.Field>
        <form.Field name="position">{(field) => <TextField label="Position" autoCapitalize="words" className="flex-1" {...bindField(field)} />}</form.Field>
      </View>
      <form.Field name="contactPhone">{(field) => <TextField label="Guardian’s phone" inputMode="tel" {...bindField(field)} />}</form.Field>
      <ContactsCard player={player} />
      <Button variant="quiet" label={label} onPress={() => setIsRemoving(true)} />
      {isRemoving && (
        <ConfirmSheet
          title={`Remove ${player.name}?`}
          text={text}
          confirmLabel="Remove player"
          isPending={removal.isPending}
          onConfirm={removePlayer}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormPage>
  );
};
