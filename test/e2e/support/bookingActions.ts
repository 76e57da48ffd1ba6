import {expect} from '@playwright/test';
import {formatLocalDate} from '@repside/contract/formatTime';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {tapButton, tapTab} from './actions';
import {PHONE_OPTIONS} from './browserOptions';

/** The date `dayCount` days from today, in the zone of the test device and of the default trainer. */
export const getFutureDate = (dayCount) => addLocalDays(getLocalDate(new Date(), PHONE_OPTIONS.timezoneId), dayCount);

export const findTimeOption = (page, time) => page.getByRole('radio', {name: time, exact: true});

export async function selectSlot(page, date, time) {
  await page.getByRole('radio', {name: `${formatLocalDate(date, 'day')},`}).click();
  await findTimeOption(page, time).click();
}

/** Opens the Booking screen's `Place`, `Sport` or `Pay with` row and selects the choice that contains `name`. */
async function selectChoice(page, rowLabel, name) {
  await tapButton(page, new RegExp(`^${rowLabel}:`));
  await page.getByRole('dialog', {name: rowLabel}).getByRole('radio', {name}).click();
}

/** Starts on the Booking screen. `athleteName` is a first name. Defaults to 60 minutes at 10:00 AM in three days. */
export async function fillBookingForm(page, {athleteName, minutes, placeName, date = getFutureDate(3), time = '10:00 AM'} = {}) {
  if (athleteName) await page.getByRole('checkbox', {name: `${athleteName},`}).click();
  if (minutes) await tapTab(page, new RegExp(`^${minutes} min`));
  if (placeName) await selectChoice(page, 'Place', placeName);
  await selectSlot(page, date, time);
}

export const submitBookingForm = (page) => tapButton(page, /^(Request session|Ask a parent to pay \$)/);

export const expectPendingTab = (page) => expect(page.getByRole('tab', {name: 'Pending', selected: true})).toBeVisible();

/** Fills and sends the Booking screen, and ends on the Pending bookings. */
export async function requestSession(page, choices) {
  await fillBookingForm(page, choices);
  await submitBookingForm(page);
  await expectPendingTab(page);
}

/** Confirms the only open request on the trainer's Home or Pending bookings. */
export async function confirmRequest(trainerPage) {
  await tapButton(trainerPage, 'Confirm');
  await expect(trainerPage.getByRole('button', {name: 'Confirm', exact: true})).toHaveCount(0);
}

/** Taps `buttonName`, then `popupButtonName` on the processor's page that it opens. */
export async function tapButtonInPopup(page, buttonName, popupButtonName) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tapButton(page, buttonName)]);
  await Promise.all([popup.waitForEvent('close'), popup.getByRole('button', {name: popupButtonName}).click({noWaitAfter: true})]);
}
