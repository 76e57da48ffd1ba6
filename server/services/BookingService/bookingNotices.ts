import {formatInstant} from '@repside/contract/formatTime';
import {formatMoney} from '@repside/contract/money';
import {abbreviateName, getFirstName} from '@repside/contract/people';
import {type BookingRow} from '#server/db/schema/bookings';
import {type TransitionName} from '#server/rules/bookingTransitions';
import {type ServerContext} from '#server/ServerContext';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {getUser} from '#server/services/UserService/getAccount';

interface NoticeTemplate {
  recipient: 'athleteId' | 'trainerId';
  title: string;
  formatText(labels: Record<'athlete' | 'trainer' | 'time' | 'price', string>): string;
}

const TEMPLATES: Partial<Record<TransitionName, NoticeTemplate>> = {
  hold_succeeded: {recipient: 'trainerId', title: 'New session request', formatText: ({athlete, time}) => `${athlete} asked for ${time}.`},
  withdraw: {recipient: 'trainerId', title: 'Request withdrawn', formatText: ({athlete, time}) => `${athlete} withdrew the request for ${time}.`},
  decline: {recipient: 'athleteId', title: 'Request declined', formatText: ({trainer, time}) => `${trainer} can’t do ${time}. You weren’t charged.`},
  expire: {recipient: 'athleteId', title: 'Request expired', formatText: ({trainer}) => `${trainer} didn’t answer in time. You weren’t charged.`},
  capture_succeeded: {recipient: 'athleteId', title: 'Session confirmed', formatText: ({trainer, time, price}) => `${trainer} confirmed ${time}. ${price} was charged.`},
  capture_failed: {recipient: 'athleteId', title: 'Payment failed', formatText: ({time}) => `The card couldn’t be charged, so ${time} is cancelled.`},
};

export async function sendBookingNotice(context: ServerContext, booking: BookingRow, name: TransitionName): Promise<void> {
  const template = TEMPLATES[name];
  if (!template) return;
  const text = template.formatText({
    athlete: abbreviateName((await getUser(context, booking.athleteId)).name),
    trainer: getFirstName((await getUser(context, booking.trainerId)).name),
    time: formatInstant(booking.startAt, 'dayTime', booking.timeZone),
    price: formatMoney(booking.priceCents),
  });
  const userIds = [booking[template.recipient]];
  await sendNotice(context, {userIds, category: 'bookings', type: `booking_${name}`, refId: booking.id, title: template.title, text, path: '/bookings'});
}
