import {type NoticeCategory} from '@repside/contract/events';
import {type BookingSide} from '#server/rules/bookingFacts';
import {type TransitionName} from '#server/rules/bookingTransitions';
import {type RosterChange} from '#server/services/FacilityService/notifyFacilityOwner';

/** Display text for one recipient side. */
export interface NoticeLabels {
  athlete: string;
  trainer: string;
  time: string;
  proposedTime: string;
  expiry: string;
  place: string;
  price: string;
  refund: string;
  earnings: string;
  /** A sentence that starts with a space, or an empty string when the full refund has ended. */
  refundHint: string;
  supportEmail: string;
  /** Appended to the notice's text. */
  reason: string | null;
}

type NoticeText = [title: string, text: string];

export interface BookingNotices extends Partial<Record<BookingSide, NoticeText>> {
  /** Defaults to `bookings`. */
  category?: NoticeCategory;
  /** The notice for the facility's owner. */
  roster?: RosterChange;
}

type NoticeBuilder = (labels: NoticeLabels) => BookingNotices;

const formatSession = ({athlete, trainer, time}: NoticeLabels): string => `${athlete}’s session with ${trainer} on ${time}`;
const formatRefund = ({refund}: NoticeLabels): string => `${refund} is on its way back to the card.`;

const buildDroppedNotices: NoticeBuilder = ({trainer, time}) => ({
  family: ['Request cancelled', `The request for ${time} with ${trainer} was cancelled. There’s nothing to pay.`],
  trainer: ['Request cancelled', `The request for ${time} was cancelled.`],
});

const buildMovedNotices: NoticeBuilder = ({athlete, trainer, time}) => ({
  family: ['Session moved', `${athlete}’s session with ${trainer} is now on ${time}. There’s no extra charge.`],
  trainer: ['Session moved', `Your session with ${athlete} is now on ${time}.`],
  roster: 'moved',
});

/** A side without a text only has its open screens refreshed. The family is the athlete, their guardians and the payer. */
export const NOTICE_BUILDERS: Partial<Record<TransitionName, NoticeBuilder>> = {
  ask_guardian: ({athlete, trainer, time, price, expiry}) => ({
    family: ['Approval needed', `${athlete} would like a session with ${trainer} on ${time} for ${price}. A parent needs to approve it by ${expiry}.`],
  }),
  reject: (labels) => ({family: ['Request not approved', `${formatSession(labels)} wasn’t approved.`]}),
  withdraw_ask: ({athlete, trainer, time}) => ({family: ['Request withdrawn', `${athlete} withdrew the request for ${time} with ${trainer}.`]}),
  expire_ask: (labels) => ({family: ['Request expired', `${formatSession(labels)} wasn’t approved in time.`]}),
  space_unavailable: (labels) => ({
    family: ['Time no longer available', `The facility can no longer host ${formatSession(labels)}. Nothing was charged. Choose another time.`],
  }),
  drop_unsent: (labels) => ({family: buildDroppedNotices(labels).family}),
  hold_succeeded: ({athlete, trainer, time, price, expiry}) => ({
    family: ['Request sent', `${price} is on hold, and is charged only if ${trainer} confirms ${athlete}’s session on ${time}.`],
    trainer: ['New session request', `${athlete} asked for ${time}. Answer by ${expiry}.`],
  }),

  decline: ({athlete, trainer, time}) => ({family: ['Request declined', `${trainer} can’t train ${athlete} on ${time}. Nothing was charged.`]}),
  withdraw: ({athlete, trainer, time}) => ({
    family: ['Request withdrawn', `${athlete}’s request for ${time} with ${trainer} was withdrawn. Nothing was charged.`],
    trainer: ['Request withdrawn', `${athlete} withdrew the request for ${time}.`],
  }),
  expire: ({athlete, trainer, time}) => ({
    family: ['Request expired', `${trainer} didn’t answer ${athlete}’s request for ${time}. Nothing was charged.`],
    trainer: ['Request expired', `The request from ${athlete} for ${time} expired without an answer.`],
  }),
  drop_request: buildDroppedNotices,
  drop_capturing: buildDroppedNotices,
  remind_trainer: ({athlete, time, expiry}) => ({
    category: 'reminders',
    trainer: ['Request expires soon', `${athlete} is waiting to hear about ${time}. Answer by ${expiry}.`],
  }),
  capture_succeeded: ({athlete, trainer, time, price, earnings}) => ({
    family: ['Session confirmed', `${trainer} confirmed ${athlete}’s session on ${time}. ${price} was charged.`],
    trainer: ['Session booked', `${athlete} is booked for ${time}. You earn ${earnings}.`],
    roster: 'confirmed',
  }),
  capture_failed: (labels) => ({
    family: ['Payment failed', `The card couldn’t be charged, so ${formatSession(labels)} is cancelled. Book again with another card.`],
    trainer: ['Payment failed', `The card couldn’t be charged, so the session with ${labels.athlete} on ${labels.time} is cancelled.`],
  }),
  late_capture_succeeded: (labels) => ({
    family: ['Payment refunded', `The card was charged for ${labels.time}, but that session isn’t going ahead. ${formatRefund(labels)}`],
  }),

  family_cancel: (labels) => ({
    family: ['Session cancelled', `${formatSession(labels)} is cancelled. ${formatRefund(labels)}`],
    trainer: ['Session cancelled', `${labels.athlete} cancelled ${labels.time}. You earn ${labels.earnings}.`],
    roster: 'cancelled',
  }),
  trainer_cancel: (labels) => ({
    family: ['Session cancelled', `${labels.trainer} cancelled ${labels.athlete}’s session on ${labels.time}. ${formatRefund(labels)}`],
    roster: 'cancelled',
  }),
  family_left: (labels) => ({
    family: ['Session cancelled', `${formatSession(labels)} is cancelled after a change to the family’s account. ${formatRefund(labels)}`],
    trainer: ['Session cancelled', `The session on ${labels.time} is cancelled after a change to the family’s account. You earn ${labels.earnings}.`],
    roster: 'cancelled',
  }),
  trainer_left: (labels) => ({
    family: ['Session cancelled', `${formatSession(labels)} is cancelled because the trainer is no longer available. ${formatRefund(labels)}`],
    trainer: ['Session cancelled', `Your session with ${labels.athlete} on ${labels.time} was cancelled and refunded in full.`],
    roster: 'cancelled',
  }),
  waive: (labels) => ({family: ['Late charge waived', `${labels.trainer} waived the late charge for ${labels.time}. ${formatRefund(labels)}`]}),
  complete: ({athlete, trainer, time, earnings}) => ({
    family: ['How was the session?', `Leave ${trainer} a review of ${athlete}’s session on ${time}.`],
    trainer: ['Session completed', `You earned ${earnings} with ${athlete} on ${time}.`],
  }),
  remind_session: ({athlete, trainer, time, place, refundHint}) => ({
    category: 'reminders',
    family: ['Session coming up', `${athlete} trains with ${trainer} on ${time} at ${place}.${refundHint}`],
    trainer: ['Session coming up', `You train ${athlete} on ${time} at ${place}.`],
  }),

  propose_family_move: (labels) => ({
    family: ['New time proposed', `${labels.trainer} was asked to move ${labels.athlete}’s session from ${labels.time} to ${labels.proposedTime}.`],
    trainer: ['New time proposed', `${labels.athlete} would like to move ${labels.time} to ${labels.proposedTime}.`],
  }),
  propose_trainer_move: ({athlete, trainer, time, proposedTime}) => ({
    family: ['New time proposed', `${trainer} would like to move ${athlete}’s session from ${time} to ${proposedTime}. Accept, keep the time, or cancel at no cost.`],
  }),
  accept_family_move: buildMovedNotices,
  accept_trainer_move: buildMovedNotices,
  decline_family_move: ({athlete, trainer, time}) => ({family: ['Move declined', `${trainer} can’t move ${athlete}’s session. It stays on ${time}.`]}),
  decline_trainer_move: ({athlete, time}) => ({trainer: ['Move declined', `${athlete} can’t move the session. It stays on ${time}.`]}),
  withdraw_family_move: ({athlete, time}) => ({trainer: ['Proposal withdrawn', `${athlete} is keeping the session on ${time}.`]}),
  withdraw_trainer_move: ({athlete, trainer, time}) => ({family: ['Proposal withdrawn', `${trainer} is keeping ${athlete}’s session on ${time}.`]}),
  expire_move: ({athlete, trainer, time}) => ({
    family: ['Proposal expired', `${athlete}’s session with ${trainer} stays on ${time}.`],
    trainer: ['Proposal expired', `Your session with ${athlete} stays on ${time}.`],
  }),

  report_problem: (labels) => ({
    family: ['Problem reported', `We’re holding the trainer’s pay for ${formatSession(labels)} while we look into it.`],
    trainer: ['Problem reported', `A problem was reported with ${labels.time}. ${labels.earnings} is on hold until you refund it or Repside decides.`],
  }),
  trainer_refund: (labels) => ({family: ['Session refunded', `${labels.trainer} refunded the session on ${labels.time}. ${formatRefund(labels)}`]}),
  admin_refund: (labels) => ({
    family: ['Session refunded', `We looked into ${formatSession(labels)}. ${formatRefund(labels)}`],
    trainer: ['Session refunded', `Repside looked into the report about ${labels.time} and refunded the session.`],
  }),
  admin_release: (labels) => ({
    family: ['Report closed', `We looked into ${formatSession(labels)}, and the charge stands.`],
    trainer: ['Report closed', `Repside looked into the report about ${labels.time}. Your ${labels.earnings} is no longer on hold.`],
  }),
  external_refund: (labels) => ({
    family: ['Refund issued', `Repside issued a refund for ${formatSession(labels)}. ${formatRefund(labels)}`],
    trainer: ['Refund issued', `Repside refunded ${labels.refund} for ${labels.time}. You earn ${labels.earnings}.`],
  }),
  refund_failed: (labels) => ({
    // Cannot be muted.
    category: 'account',
    family: [
      'Refund didn’t reach the card',
      `Repside still owes ${labels.refund} for ${formatSession(labels)}. Whoever paid can write to ${labels.supportEmail} to get it another way.`,
    ],
  }),
  refund_repaid: (labels) => ({family: ['Refund on its way', `${labels.refund} that Repside owed for ${formatSession(labels)} is going back to the card.`]}),
  refund_repaid_manually: (labels) => ({family: ['Refund paid', `Repside paid the ${labels.refund} that it owed for ${formatSession(labels)}.`]}),

  dispute_open: ({time}) => ({
    trainer: ['Payment disputed', `The charge for ${time} was disputed with the card’s bank. Earnings for it that you haven’t received are on hold until the bank decides.`],
  }),
  dispute_won: ({time, earnings}) => ({trainer: ['Dispute closed', `The bank closed the dispute about ${time}. You earn ${earnings}.`]}),
  dispute_lost: ({time, earnings}) => ({
    trainer: ['Disputed payment returned', `The bank returned the disputed money for ${time} to the family. You earn ${earnings}.`],
  }),

  await_payout_account: ({time, earnings}) => ({
    category: 'payouts',
    trainer: [`${earnings} is waiting for you`, `Finish setting up payouts to receive your earnings for ${time}.`],
  }),
  transfer_succeeded: ({time, earnings}) => ({category: 'payouts', trainer: [`${earnings} added to your balance`, `Your earnings for ${time} are available.`]}),
};
