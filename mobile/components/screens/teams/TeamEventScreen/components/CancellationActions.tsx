import {type SeriesScope} from '@repside/contract/inputs/teamEvents';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {SeriesScopeField} from '@/components/screens/teams/shared/SeriesScopeField';
import {cancelTeamEventMutation, deleteTeamEventMutation, restoreTeamEventMutation} from '@/generated/@tanstack/react-query.gen';
import {type TeamEvent} from '@/generated/types.gen';

export const CancellationActions: FC<{event: TeamEvent; onDeleted(): void}> = ({event, onDeleted}) => {
  const path = {id: event.id};
  const [isConfirming, setIsConfirming] = useState(false);
  const [scope, setScope] = useState<SeriesScope>('one');
  const closeSheet = (): void => setIsConfirming(false);
  const cancellation = useMutation({...cancelTeamEventMutation(), onSuccess: closeSheet});
  const restoration = useMutation(restoreTeamEventMutation());
  const deletion = useMutation({...deleteTeamEventMutation(), onSuccess: onDeleted});

  const subject = event.kind === 'tournament' ? 'this tournament and its games' : `this ${event.kind}`;
  const deletionSheet = {
    title: `Delete ${subject}?`,
    text: 'It leaves the schedule for good, with its answers and attendance.',
    confirmLabel: 'Delete for good',
    isPending: deletion.isPending,
    onConfirm: () => deletion.mutate({path, query: {scope}}),
  };
  const cancellationSheet = {
    title: `Cancel ${subject}?`,
    text: 'It stays on the schedule, marked as cancelled. Unless it’s already over, every player and guardian is told at once.',
    confirmLabel: 'Cancel and tell the team',
    isPending: cancellation.isPending,
    onConfirm: () => cancellation.mutate({path, body: {scope}}),
  };

  return (
    <>
      {event.isCancelled && (
        <SubmitButton variant="secondary" label="Put it back on" isPending={restoration.isPending} onPress={() => restoration.mutate({path})} />
      )}
      <Button variant="quiet" label={event.isCancelled ? 'Delete event' : 'Cancel event'} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet {...(event.isCancelled ? deletionSheet : cancellationSheet)} cancelLabel="Keep it" onClose={closeSheet}>
          {event.seriesId && <SeriesScopeField value={scope} onChange={setScope} />}
        </ConfirmSheet>
      )}
    </>
  );
};
