const NO_EXPLANATION = {reason: null, message: ''};

/** The path and body with which a user takes `action` on `booking`, as they last saw it. `startAt` is for a proposal and `cardId` for an approval. */
export function buildActionRequest(booking, action, {startAt, cardId}) {
  const [path, body] = {
    approve: ['approve', {cardId}],
    decline: ['decline', NO_EXPLANATION],
    cancel: ['cancel', {...NO_EXPLANATION, refundCents: booking.refundQuoteCents}],
    propose_move: ['move', {startAt}],
    accept_move: ['move/accept', {startAt: booking.proposal?.startAt}],
    decline_move: ['move/decline'],
    withdraw_move: ['move/withdraw'],
    report_problem: ['problem', {reason: 'no_show', details: ''}],
  }[action] ?? [action];
  return {url: `/bookings/${booking.id}/${path}`, body};
}
