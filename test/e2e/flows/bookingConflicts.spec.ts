import {addCard, createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {findText} from '../support/actions';
import {expectPendingTab, fillBookingForm, findTimeOption, getFutureDate, selectSlot, submitBookingForm} from '../support/bookingActions';
import {expect, test} from '../support/bookingFixtures';

test('a child’s session with another trainer hides that time for them, but not for a sibling', async ({stack, openApp, sendRequest}) => {
  const parent = await createAccount(stack, {role: 'parent'});
  const child = await createManagedChild(stack, parent, 'Avery Lindqvist', 15);
  await createManagedChild(stack, parent, 'Remy Lindqvist', 14);
  await sendRequest({athleteId: child.id, cardId: await addCard(stack, parent)}, parent);
  const page = await openApp(parent, `/trainers/${(await createTrainer(stack)).id}/book`);

  await fillBookingForm(page, {athleteName: 'Remy', time: '10:00 AM'});
  await page.getByRole('checkbox', {name: 'Avery,'}).click();
  await expect(findText(page, 'Training elsewhere 10:00 AM – 11:30 AM')).toBeVisible();
  await expect(findTimeOption(page, '10:00 AM')).toHaveCount(0);
  await expect(page.getByRole('button', {name: 'Choose a time'})).toBeDisabled();
});

test('the family cannot choose the time of another session for a move', async ({stack, openApp, athlete, sendRequest, insertSession}) => {
  await sendRequest();
  const {id} = await insertSession(24 * 6, {trainer: await createTrainer(stack)});
  const page = await openApp(athlete, `/bookings/${id}/move`);
  await selectSlot(page, getFutureDate(3), '11:30 AM');
  await expect(findTimeOption(page, '10:00 AM')).toHaveCount(0);
});

test('a trainer’s proposal for the time of another session is explained and cannot be accepted', async ({stack, openApp, athlete, sendRequest, insertSession}) => {
  const {startAt} = await sendRequest();
  const trainer = await createTrainer(stack);
  const {id} = await insertSession(24 * 6, {trainer});
  await stack.callApi(trainer, 'POST', `/bookings/${id}/move`, {startAt});
  const page = await openApp(athlete, `/bookings/${id}`);
  await expect(findText(page, 'Casey has another session at that time')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Accept'})).toBeDisabled();
});

test('an address beyond the travel radius is refused at its field, and a nearer one books', async ({openApp, trainer, athlete}) => {
  const page = await openApp(athlete, `/trainers/${trainer.id}/book`);
  const addressInput = page.getByRole('textbox', {name: 'Address'});
  await fillBookingForm(page, {placeName: 'Another address'});
  await addressInput.fill('12 Pecan Ln, Houston 77007');
  await submitBookingForm(page);
  await expect(page.getByRole('alert')).toHaveText(/^Houston, TX 77007 is \d+ miles from Taylor, who travels up to 15$/);
  await expect(addressInput).toBeFocused();

  await addressInput.fill('12804 pecan ln austin tx 78704-1234');
  await submitBookingForm(page);
  await expectPendingTab(page);
});
