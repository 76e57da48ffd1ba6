import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {findText, tapButton} from '../support/actions';
import {test} from '../support/bookingFixtures';
import {captureScreen} from '../support/captureScreen';
import {agreeAsGuardian, answerGuardianLink, passCardCheck, requestChildSignInCode, submitNewChild, waitForLinkPath} from '../support/familyActions';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

test('waiting for parent', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {name: 'Noa Vance', age: 10}));
  await page.getByLabel('Parent’s e-mail').fill('robin.vance.the.elder@example.com');
  await captureScreen(page, 'family-waiting-form');
  await tapButton(page, 'Ask my parent');
  await findText(page, 'Link sent').waitFor();
  await captureScreen(page, 'family-waiting-sent');
});

test('the link of a parent', async ({stack, openApp}) => {
  const child = await createAccount(stack, {name: 'Noa Vance', age: 10});
  await stack.callApi(child, 'POST', '/guardian-invites', {email: 'robin@example.com'});
  const page = await openApp(null, await waitForLinkPath(stack, 'robin@example.com'));
  await findText(page, 'Notice to parents').waitFor();
  await captureScreen(page, 'family-link-notice');
  await tapButton(page, 'Decline');
  await captureScreen(page, 'family-link-decline');
  await tapButton(page, 'Not now');
  await answerGuardianLink(page, '2016-01-01', 'Robin Vance');
  await findText(page, '4 tries left').waitFor();
  await captureScreen(page, 'family-link-questions');
  await page.getByLabel('Noa’s birth date').fill(child.birthDate);
  await tapButton(page, 'Continue to card check');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'family-link-card-check');
  await passCardCheck(page);
  await findText(page, 'You’re all set').waitFor();
  await captureScreen(page, 'family-link-accepted');
});

test('an expired link', async ({openApp}) => {
  const page = await openApp(null, '/guardian/expired');
  await findText(page, 'This link no longer works').waitFor();
  await captureScreen(page, 'family-link-expired');
});

test('family and child', async ({openApp}) => {
  const page = await openApp('parent', '/family');
  await findText(page, 'Coming up').waitFor();
  await captureScreen(page, 'family-list');
  await tapButton(page, /^Riley Kessler/);
  await findText(page, 'Parental consent').waitFor();
  await captureScreen(page, 'family-child');
  await tapButton(page, 'Invite');
  await captureScreen(page, 'family-invite-guardian');
  await tapButton(page, 'Close');
  await tapButton(page, 'Remove Owen Kessler');
  await findText(page, 'No paid sessions to cancel').waitFor();
  await captureScreen(page, 'family-remove-guardian');
});

test('editing and deleting a child', async ({openApp}) => {
  const page = await openApp('parent', '/family');
  await tapButton(page, /^Riley Kessler/);
  await tapButton(page, 'Edit profile');
  await captureScreen(page, 'family-edit-child');
  await tapButton(page, 'Close');
  await tapButton(page, 'Delete Riley’s account');
  await captureScreen(page, 'family-delete-child');
});

test('revoking consent', async ({stack, openApp, insertSession}) => {
  const [parent, child] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {name: 'Ivy Lindqvist', username: 'ivy_l', age: 10})];
  await linkGuardian(stack, parent, child);
  for (const hoursAhead of [10, 72]) await insertSession(hoursAhead, {athlete: child, payer: parent});
  const page = await openApp(parent, `/children/${child.id}`);
  await tapButton(page, 'Revoke');
  await findText(page, 'Late cancellation').waitFor();
  await captureScreen(page, 'family-revoke');
  await tapButton(page, 'Revoke and lock');
  await findText(page, 'Consent revoked').waitFor();
  await captureScreen(page, 'family-child-revoked');
  const childPage = await openApp(child);
  await findText(childPage, 'Your parent locked this account').waitFor();
  await captureScreen(childPage, 'family-waiting-revoked');
});

test('a sign-in for a child who turned 18', async ({stack, openApp}) => {
  const parent = await createAccount(stack, {role: 'parent'});
  const child = await createManagedChild(stack, parent, LONG_NAME, 18);
  const page = await openApp(parent, `/children/${child.id}`);
  await findText(page, 'is an adult now').waitFor();
  await captureScreen(page, 'family-child-adult');
  await tapButton(page, 'Give Maximiliana a sign-in');
  await captureScreen(page, 'family-sign-in-form');
  await requestChildSignInCode(page, 'maximiliana.featherstonehaugh@example.com', 'maximiliana');
  await captureScreen(page, 'family-sign-in-code');
});

test('the card check before a teenager’s sign-in', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'parent'}), '/family');
  await submitNewChild(page, 'Sky Lund', 14);
  await tapButton(page, /^Sky Lund/);
  await tapButton(page, /^Give Sky a sign-in/);
  await findText(page, 'First, a card check').waitFor();
  await captureScreen(page, 'family-sign-in-card-check');
});

test('adding a first child', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'parent'}), '/family');
  await findText(page, 'No children yet').waitFor();
  await captureScreen(page, 'family-empty');
  await tapButton(page, 'Add a child');
  await captureScreen(page, 'family-add-child');
  await tapButton(page, 'Close');
  await submitNewChild(page, 'Ivy Lindqvist', 9);
  await findText(page, 'Notice to parents').waitFor();
  await captureScreen(page, 'family-give-consent');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add a child');
  await findText(page, 'Finish adding Ivy').waitFor();
  await captureScreen(page, 'family-add-child-unfinished');
  await tapButton(page, /Finish adding Ivy/);
  await agreeAsGuardian(page);
  await passCardCheck(page);
  await findText(page, 'Consent given').waitFor();
});

test('a teenager, an approval and long names', async ({stack, openApp}) => {
  const [parent, teen] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {name: LONG_NAME, age: 15})];
  await linkGuardian(stack, parent, teen);
  await createManagedChild(stack, parent, 'Ivy Lindqvist', 9);
  await stack.callApi(teen, 'POST', '/guardian-invites', {email: 'bartholomew.featherstonehaugh@example.com'});
  const linkPage = await openApp(null, await waitForLinkPath(stack, 'bartholomew.featherstonehaugh@example.com'));
  await findText(linkPage, 'Notice to parents').waitFor();
  await captureScreen(linkPage, 'family-link-teen');
  await answerGuardianLink(linkPage, teen.birthDate, 'Bartholomew Featherstonehaugh');
  await passCardCheck(linkPage);
  await findText(linkPage, 'Nearly there').waitFor();
  await captureScreen(linkPage, 'family-link-awaiting-approval');
  const teenPage = await openApp(teen, '/family');
  await findText(teenPage, 'Needs approval').waitFor();
  await captureScreen(teenPage, 'family-teen');
  const page = await openApp(parent, '/family');
  await findText(page, 'Needs your approval').waitFor();
  await captureScreen(page, 'family-approval');
  await tapButton(page, /^Maximiliana/);
  await captureScreen(page, 'family-child-long-name');
});
