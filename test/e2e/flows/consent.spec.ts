import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {readSignInCode} from '#test/support/readSignInCode';
import {completeOnboarding, findText, openMenuLink, signInWithCode, tapButton} from '../support/actions';
import {agreeAsGuardian, answerGuardianLink, calculateBirthDate, passCardCheck, waitForLinkPath} from '../support/familyActions';
import {expect, test} from '../support/fixtures';

const PARENT_EMAIL = 'robin@example.com';

test('check 2: the parent opens the link and passes the card check, and the child unlocks', async ({stack, openApp}) => {
  const birthDate = calculateBirthDate(10);
  const childPage = await openApp(null);
  await signInWithCode(childPage, stack, 'noa@example.com');
  await completeOnboarding(childPage, {roleLabel: 'Athlete', name: 'Noa Vance', username: 'noa_v', birthDate, zip: '78701'});
  await childPage.getByLabel('Parent’s e-mail').fill(PARENT_EMAIL);
  await tapButton(childPage, 'Ask my parent');

  const parentPage = await openApp(null, await waitForLinkPath(stack, PARENT_EMAIL));
  await answerGuardianLink(parentPage, birthDate, 'Robin Vance');
  await expect(findText(childPage, 'Waiting for parent')).toBeVisible();
  await passCardCheck(parentPage);
  await expect(childPage.getByRole('heading', {name: 'Find a trainer'})).toBeVisible();

  await tapButton(parentPage, 'Send me a sign-in code');
  await findText(parentPage, 'Check your e-mail').waitFor();
  await parentPage.getByLabel('Code digit').first().fill(readSignInCode(stack, PARENT_EMAIL));
  await openMenuLink(parentPage, 'Family');
  await expect(parentPage.getByRole('button', {name: /Noa Vance.*Consent given/})).toBeVisible();
});

test('consent: a child corrects a mistyped address, and the first link stops working', async ({stack, openApp}) => {
  const child = await createAccount(stack, {age: 10});
  await stack.callApi(child, 'POST', '/guardian-invites', {email: 'typo@example.com'});
  const firstPath = await waitForLinkPath(stack, 'typo@example.com');
  const page = await openApp(child);
  await tapButton(page, 'Change');
  await page.getByLabel('Their e-mail').fill(PARENT_EMAIL);
  await tapButton(page, 'Send the link');
  await waitForLinkPath(stack, PARENT_EMAIL);
  await expect(findText(await openApp(null, firstPath), 'This link no longer works')).toBeVisible();
});

test('consent: revoking locks the open app of the child, and consenting again unlocks it', async ({stack, openApp}) => {
  const [parent, child] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {age: 10})];
  await linkGuardian(stack, parent, child);
  const childPage = await openApp(child);
  await childPage.getByRole('heading', {name: 'Find a trainer'}).waitFor();
  const page = await openApp(parent, `/children/${child.id}`);
  await tapButton(page, 'Revoke');
  await tapButton(page, 'Revoke and lock');
  await expect(findText(childPage, 'Your parent locked this account')).toBeVisible();

  await tapButton(page, 'Give consent');
  await agreeAsGuardian(page);
  await passCardCheck(page);
  await expect(childPage.getByRole('heading', {name: 'Find a trainer'})).toBeVisible();
});

test('consent: a teenager links a signed-in parent during onboarding', async ({stack, openApp}) => {
  const birthDate = calculateBirthDate(15);
  const teenPage = await openApp(null);
  await signInWithCode(teenPage, stack, 'sky@example.com');
  await tapButton(teenPage, /^Athlete/);
  await teenPage.getByLabel('Birth date').fill(birthDate);
  await teenPage.getByLabel('Parent’s or guardian’s e-mail').fill('danak@example.com');
  await tapButton(teenPage, 'Change');
  await completeOnboarding(teenPage, {roleLabel: 'Athlete', name: 'Sky Kessler', username: 'sky_k', birthDate, zip: '78701'});

  const page = await openApp('parent', '/family');
  await tapButton(page, /^Be Sky K.’s guardian/);
  await answerGuardianLink(page, birthDate);
  await passCardCheck(page);
  await findText(page, 'You’re all set').waitFor();
  await expect(page.getByText('Sign in with')).toHaveCount(0);
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', {name: /^Sky Kessler/})).toBeVisible();
});
