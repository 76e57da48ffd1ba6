import {expect} from '@playwright/test';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {readSignInCode} from '#test/support/readSignInCode';

/** `name` is an exact label or a pattern. */
export const tapButton = (scope, name) => scope.getByRole('button', {name, exact: true}).click();

export const tapTab = (scope, name) => scope.getByRole('tab', {name, exact: true}).click();

/** Matches visible text only, because screens lower in the stack stay in the document. */
export const findText = (scope, text) => scope.getByText(text).filter({visible: true}).first();

export async function openMenuLink(page, name) {
  await tapButton(page, 'Open menu');
  await tapButton(page.getByRole('dialog', {name: 'Menu'}), name);
}

/** Starts on the Welcome screen. */
export async function signInWithCode(page, stack, email) {
  await page.getByLabel('E-mail').fill(email);
  await tapButton(page, 'Send me a code');
  await expect(page.getByRole('heading', {name: 'Check your e-mail'})).toBeVisible();
  await page.getByLabel('Code digit').first().fill(readSignInCode(stack, email));
}

export async function completeOnboarding(page, {roleLabel, name, username, birthDate, zip}) {
  await tapButton(page, new RegExp(`^${roleLabel}`));
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByLabel('ZIP code').fill(zip);
  await tapButton(page, 'Create my account');
}

/** Calls `openPage`, then saves a card on the processor's page that it opens. */
export async function saveCardInPopup(page, openPage, cardNumber = TEST_CARDS.accepted) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), openPage()]);
  await popup.getByLabel('Card number').fill(cardNumber);
  await popup.getByLabel('Expiry').fill('12/34');
  await popup.getByLabel('CVC').fill('123');
  await Promise.all([popup.waitForEvent('close'), popup.getByRole('button').click({noWaitAfter: true})]);
}

/** SQLite opens and writes in a worker, with no effect that the page shows. */
export const waitForCacheWrite = (page) => page.waitForTimeout(4000);
