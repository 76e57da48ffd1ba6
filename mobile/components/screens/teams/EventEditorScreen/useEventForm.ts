import {type EventInput, eventInputSchema} from '@repside/contract/inputs/teamEvents';
import {createTeamEvent, updateTeamEvent} from '@/generated/sdk.gen';
import {type TeamEvent} from '@/generated/types.gen';
import {useRequestForm} from '@/hooks/useRequestForm';

export interface EventFormOptions {
  teamId: string;
  editedEvent?: TeamEvent;
  defaultValues: EventInput;
  onSaved(): void;
}

export type EventFormApi = ReturnType<typeof useRequestForm<EventInput, EventInput, unknown>>;

export const useEventForm = ({teamId, editedEvent, defaultValues, onSaved}: EventFormOptions): EventFormApi => useRequestForm<EventInput, EventInput, unknown>({
  defaultValues,
  schema: eventInputSchema,
  sendRequest: (body) => (editedEvent ? updateTeamEvent({path: {id: editedEvent.id}, body}) : createTeamEvent({path: {id: teamId}, body})),
  onSuccess: onSaved,
});
