import {createAccount} from '#dev/factories/createAccount';
import {readSignInCode} from '#test/support/readSignInCode';
import {findText, tapButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {waitForLinkPath} from '../support/familyActions';
import {test} from '../support/fixtures';

test('sign-up', async ({stack, openApp}) => {
  const page = await openApp(null);
  await page.getByLabel('E-mail').fill('noa@example.com');
  await captureScreen(page, 'entry-welcome');
  await tapButton(page, 'Send me a code');
  await findText(page, 'Check your e-mail').waitFor();
  await captureScreen(page, 'entry-code');
  await page.getByLabel('Code digit').first().fill(readSignInCode(stack, 'noa@example.com'));
  await findText(page, 'What brings you here?').waitFor();
  await captureScreen(page, 'entry-role-pick');
  await tapButton(page, /^Parent/);
  await page.getByLabel('ZIP code').fill('78701');
  await tapButton(page, 'Create my account');
  await captureScreen(page, 'entry-onboarding');
});

test('side menu and activity', async ({openApp}) => {
  const page = await openApp('trainer');
  await tapButton(page, 'Open menu');
  await captureScreen(page, 'entry-side-menu');
  await tapButton(page.getByRole('dialog'), 'Activity');
  await captureScreen(page, 'entry-activity');
});

test('side menu and activity of a new parent with a long name', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'parent', name: 'Bartholomew Featherstonehaugh', username: 'bartholomew_feathers'}));
  await tapButton(page, 'Open menu');
  await captureScreen(page, 'entry-side-menu-long-name');
  await tapButton(page.getByRole('dialog'), 'Activity');
  await captureScreen(page, 'entry-activity-empty');
});

test('e-mails', async ({stack, page}) => {
  await stack.callApi(null, 'POST', '/auth/code', {email: 'noa@example.com'});
  await stack.callApi(await createAccount(stack, {name: 'Noa Vance', age: 10}), 'POST', '/guardian-invites', {email: 'robin@example.com'});
  await waitForLinkPath(stack, 'robin@example.com');
  for (const [email, name] of [['noa@example.com', 'entry-mail-code'], ['robin@example.com', 'entry-mail-consent']]) {
    await page.setContent(stack.mail.listMessagesTo(email)[0].html);
    await captureScreen(page, name);
  }
});
