import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {findText, signInWithCode, tapButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {calculateBirthDate} from '../support/familyActions';
import {test} from '../support/fixtures';

test('profile', async ({openApp}) => {
  const page = await openApp('trainer', '/profile');
  await findText(page, '@mayahoops').waitFor();
  await captureScreen(page, 'account-profile');
  await tapButton(page, 'Edit profile');
  await captureScreen(page, 'account-edit-profile');
});

test('settings', async ({openApp}) => {
  const page = await openApp('parent', '/settings');
  await findText(page, 'Edit profile').waitFor();
  await captureScreen(page, 'account-settings');
  await tapButton(page, /^Sign out everywhere/);
  await captureScreen(page, 'account-sign-out-everywhere');
  await tapButton(page, 'Close');
  await tapButton(page, /^Notifications/);
  await captureScreen(page, 'account-notifications');
});

test('deletion', async ({stack, openApp}) => {
  const parent = await signInSampleAccount(stack, 'parent');
  await createManagedChild(stack, parent, 'Ivy Kessler', 7);
  const page = await openApp(parent, '/settings/delete');
  await findText(page, 'As soon as you confirm').waitFor();
  await captureScreen(page, 'account-deletion');
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'account-deletion-confirm');
});

test('about, FAQ and privacy', async ({openApp}) => {
  const page = await openApp('parent', '/about');
  await findText(page, 'Where we are').waitFor();
  await captureScreen(page, 'account-about');
  await tapButton(page, 'FAQ');
  await tapButton(page, 'When am I charged?');
  await captureScreen(page, 'account-faq');
  await tapButton(page, 'Back');
  await tapButton(page, 'Privacy notice');
  await captureScreen(page, 'account-privacy');
});

test('waitlist', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {zip: '02108'}));
  await findText(page, 'Where we are').waitFor();
  await captureScreen(page, 'account-waitlist');
  await tapButton(page, /^Change ZIP code/);
  await captureScreen(page, 'account-waitlist-zip');
});

test('onboarding of a minor', async ({stack, openApp}) => {
  const page = await openApp(null);
  await signInWithCode(page, stack, 'sky@example.com');
  await tapButton(page, /^Athlete/);
  await page.getByLabel('Birth date').fill(calculateBirthDate(15));
  await captureScreen(page, 'account-onboarding-minor');
});
