import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {findText, saveCardInPopup, tapButton, tapTab} from '../support/actions';
import {expect, test} from '../support/fixtures';

async function selectFirstOption(page, label) {
  await tapButton(page, `${label}: Choose`);
  await page.getByRole('dialog', {name: label}).getByRole('radio').first().click();
}

test('check 4 and check 5: a booking holds $90.00, which is captured when the trainer confirms', async ({stack, openApp}) => {
  const trainerPage = await openApp(await createTrainer(stack), '/bookings');
  await tapTab(trainerPage, 'Pending');
  const page = await openApp(await createAccount(stack));
  await tapButton(page, /Taylor Brookhaven/);
  await tapButton(page, 'Book');
  await tapTab(page, '90 min');
  await saveCardInPopup(page, () => tapButton(page, 'Add a card'));
  for (const label of ['Time', 'Place', 'Card']) await selectFirstOption(page, label);
  await tapButton(page, 'Request session · hold $90.00');
  await expect(findText(trainerPage, '$90.00')).toBeVisible();
  const intent = Object.values(stack.processor.state.paymentIntents).at(-1);
  expect(intent).toMatchObject({status: 'requires_capture', amount: 9000});

  await tapButton(trainerPage, 'Confirm');
  await expect(page.getByRole('status')).toContainText('Session confirmed');
  expect(intent.amount_received).toBe(9000);
});
