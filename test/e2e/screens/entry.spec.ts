import {readSignInCode} from '#test/support/readSignInCode';
import {findText, tapButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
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
  await tapButton(page, /^Trainer/);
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
