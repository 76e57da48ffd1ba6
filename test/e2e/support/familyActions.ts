import {expect} from '@playwright/test';
import {getLocalDate} from '@repside/contract/time';
import {sub} from 'date-fns/sub';
import {readGuardianLinkToken} from '#test/support/readGuardianLinkToken';
import {saveCardInPopup, tapButton} from './actions';

export const calculateBirthDate = (age) => getLocalDate(sub(new Date(), {years: age, months: 5}), 'UTC');

/** Waits for the e-mail to `email`, and returns the path of the guardian link in it. */
export async function waitForLinkPath(stack, email) {
  await expect.poll(() => readGuardianLinkToken(stack, email)).toBeDefined();
  return `/guardian/${readGuardianLinkToken(stack, email)}`;
}

export async function agreeAsGuardian(page) {
  await page.getByRole('switch', {name: /parent or legal guardian/}).click();
  await tapButton(page, 'Continue to card check');
}

export const passCardCheck = (page) => saveCardInPopup(page, () => tapButton(page, 'Check my card · $0.50'));

/** Starts on the link's notice. `adultName` is given when the address has no account yet. */
export async function answerGuardianLink(page, childBirthDate, adultName) {
  await tapButton(page, 'Continue');
  await page.getByLabel(/’s birth date/).fill(childBirthDate);
  if (adultName) {
    await page.getByLabel('Your full name').fill(adultName);
    await page.getByLabel('Your birth date').fill('1985-04-12');
  }
  await agreeAsGuardian(page);
}

/** Starts on the Family screen. */
export async function submitNewChild(page, name, age) {
  await tapButton(page, 'Add a child');
  await page.getByLabel('Child’s full name').fill(name);
  await page.getByLabel('Child’s birth date').fill(calculateBirthDate(age));
  await tapButton(page, 'Add child');
}

/** Starts on the form for a child's own sign-in, and ends on its code page. */
export async function requestChildSignInCode(page, email, username) {
  await page.getByLabel(/’s e-mail/).fill(email);
  await page.getByLabel('Username').fill(username);
  await tapButton(page, 'Send the code');
  await page.getByRole('heading', {name: 'Confirm the address'}).waitFor();
}
