import {failRefund} from '#dev/standIns/processor/processorActions';
import {syncRefunds} from '#server/services/PaymentService/syncRefunds';
import {findText, tapButton, tapTab} from '../support/actions';
import {expect, test} from '../support/bookingFixtures';
import {captureScreen} from '../support/captureScreen';

async function captureAtText(page, text, name) {
  await findText(page, text).evaluate((element) => element.scrollIntoView({block: 'center'}));
  await captureScreen(page, name);
}

test('a failed refund, from the payer’s booking to the desk', async ({stack, openApp, athlete, insertSession}) => {
  const {id, paymentIntentId} = await insertSession(10, {refundCents: 4500, columns: {status: 'cancelled'}});
  failRefund(stack.processor.state, Object.values(stack.processor.state.refunds).at(-1));
  await syncRefunds(stack.context, {paymentId: paymentIntentId});

  const listPage = await openApp(athlete, '/bookings');
  await tapTab(listPage, 'Past');
  await captureAtText(listPage, '$45.00 refund owed', 'bookings-refund-owed');
  const detailPage = await openApp(athlete, `/bookings/${id}`);
  await captureAtText(detailPage, 'We still owe you $45.00', 'detail-refund-owed');
  await captureAtText(detailPage, 'Total paid', 'detail-refund-owed-receipt');

  const deskPage = await openApp('admin');
  await captureAtText(deskPage, 'Failed refunds', 'desk-with-refund');
  await findText(deskPage, 'Failed refunds').click();
  await captureAtText(deskPage, 'Repside owes', 'desk-refunds');
  await tapButton(deskPage, 'Mark as paid');
  await captureScreen(deskPage, 'desk-refunds-confirm');
  await tapButton(deskPage, 'Mark $45.00 as paid');
  await expect(findText(deskPage, 'All caught up')).toBeVisible();
  await captureAtText(detailPage, 'was paid another way', 'detail-refund-repaid');
});
