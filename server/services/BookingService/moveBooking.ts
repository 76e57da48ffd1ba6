import {isEqual} from 'date-fns/isEqual';
import {createFieldError, RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {isInAthleteHousehold} from './bookingAccess';
import {assertAthleteFree, claimSlot} from './claimSlot';
import {performAction} from './performAction';

const PROPOSAL_LIMIT: RateLimit = {name: 'move_proposal', maxCount: 60, windowMinutes: 60};

/**
 * The proposed time is not reserved; it is checked again when the other side accepts.
 * A proposal from outside the athlete's household is not compared with the athlete's other sessions, because a refusal would reveal them.
 */
export async function proposeMove(context: ServerContext, viewer: Viewer, bookingId: string, startAt: Date): Promise<void> {
  await consumeRateLimit(context, PROPOSAL_LIMIT, viewer.id);
  await performAction(context, viewer, {
    bookingId,
    action: 'propose_move',
    isAlreadyApplied: ({proposedStartAt}) => proposedStartAt !== null && isEqual(proposedStartAt, startAt),
    async prepareInput(transaction, booking, transition, participant) {
      if (isEqual(booking.startAt, startAt)) throw createFieldError('startAt', 'Choose a different time');
      const slot = {...booking, startAt};
      await claimSlot(transaction, slot, booking.id);
      if (isInAthleteHousehold(booking, viewer, participant)) await assertAthleteFree(transaction, slot, {isHousehold: true, ignoreBookingId: booking.id});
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
    async prepareInput(transaction, booking, transition, participant) {
      if (!booking.proposedStartAt || !isEqual(booking.proposedStartAt, startAt)) throw new RequestError('conflict', 'The proposed time has changed');
      const slot = {...booking, startAt};
      const space = await claimSlot(transaction, slot, booking.id);
      await assertAthleteFree(transaction, slot, {isHousehold: isInAthleteHousehold(booking, viewer, participant), ignoreBookingId: booking.id});
      return {changes: space};
    },
  });
}
