import {isEqual} from 'date-fns/isEqual';
import {createFieldError, RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {claimSlot} from './claimSlot';
import {performAction} from './performAction';

const PROPOSAL_LIMIT: RateLimit = {name: 'move_proposal', maxCount: 60, windowMinutes: 60};

/** The proposed time is not reserved; it is checked again when the other side accepts. */
export async function proposeMove(context: ServerContext, viewer: Viewer, bookingId: string, startAt: Date): Promise<void> {
  await consumeRateLimit(context, PROPOSAL_LIMIT, viewer.id);
  await performAction(context, viewer, {
    bookingId,
    action: 'propose_move',
    isAlreadyApplied: ({proposedStartAt}) => proposedStartAt !== null && isEqual(proposedStartAt, startAt),
    async prepareInput(transaction, booking) {
      if (isEqual(booking.startAt, startAt)) throw createFieldError('startAt', 'Choose a different time');
      await claimSlot(transaction, {...booking, startAt}, booking.id);
      return {changes: {proposedStartAt: startAt}};
    },
  });
}

/** `startAt` is the proposed time that the viewer saw. */
export async function acceptMove(context: ServerContext, viewer: Viewer, bookingId: string, startAt: Date): Promise<void> {
  await performAction(context, viewer, {
    bookingId,
    action: 'accept_move',
    isAlreadyApplied: (booking) => isEqual(booking.startAt, startAt),
    async prepareInput(transaction, booking) {
      if (!booking.proposedStartAt || !isEqual(booking.proposedStartAt, startAt)) throw new RequestError('conflict', 'The proposed time has changed');
      return {changes: await claimSlot(transaction, {...booking, startAt}, booking.id)};
    },
  });
}
