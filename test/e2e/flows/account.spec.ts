import {json} from 'node:stream/consumers';
import sharp from 'sharp';
import {findText, openMenuLink, signInWithCode, tapButton} from '../support/actions';
import {expect, test} from '../support/fixtures';

async function downloadJson(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
  return json(await download.createReadStream());
}

test('account: an edited name and photo show on the profile', async ({openApp}) => {
  const page = await openApp('athlete');
  await openMenuLink(page, 'Profile');
  await tapButton(page, 'Edit profile');
  const buffer = await sharp({create: {width: 64, height: 64, channels: 3, background: 'teal'}}).png().toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Choose photo')]);
  await chooser.setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
  await page.getByRole('button', {name: 'Remove photo'}).waitFor();
  await page.getByLabel('Full name').fill('Jordan Pruitt-Hale');
  await tapButton(page, 'Save changes');
  await expect(page.getByRole('heading', {name: 'Jordan Pruitt-Hale'})).toBeVisible();
  await expect(page.locator('img[src*="/images/"]')).not.toHaveCount(0);
});

test('account: a notice preference survives a reload', async ({openApp}) => {
  const page = await openApp('athlete', '/settings/notifications');
  await Promise.all([page.waitForResponse((response) => response.request().method() === 'PATCH'), page.getByRole('checkbox', {name: 'Teams by e-mail'}).click()]);
  await page.reload();
  await expect(page.getByRole('checkbox', {name: 'Teams by e-mail'})).not.toBeChecked();
  await expect(page.getByRole('checkbox', {name: 'Teams by push'})).toBeChecked();
});

test('account: signing out everywhere signs out another open device', async ({openApp}) => {
  const otherDevice = await openApp('athlete', '/profile');
  await findText(otherDevice, '@jordanp').waitFor();
  const page = await openApp('athlete', '/settings');
  await tapButton(page, /^Sign out everywhere/);
  await tapButton(page.getByRole('dialog'), 'Sign out everywhere');
  await expect(otherDevice.getByRole('button', {name: 'Send me a code'})).toBeVisible();
});

test('account: the data download holds the profile', async ({openApp}) => {
  const data = await downloadJson(await openApp('parent', '/settings'), /^Download my data/);
  expect(data.profile).toMatchObject({name: 'Dana Kessler', email: 'danak@example.com'});
});

test('deletion: the preview comes first, and the address cannot sign in afterwards', async ({stack, openApp}) => {
  const page = await openApp('trainer', '/settings');
  await tapButton(page, 'Delete account');
  await expect(findText(page, /cancelled/)).toBeVisible();
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');
  await findText(page, 'Your account was deleted').waitFor();
  await signInWithCode(page, stack, 'mayahoops@example.com');
  await expect(findText(page, /^This account was deleted/)).toBeVisible();
});

test('deletion: a parent downloads the data of a child and deletes the child', async ({openApp}) => {
  const page = await openApp('parent', '/family');
  await tapButton(page, /^Riley Kessler/);
  await tapButton(page, 'Delete Riley’s account');
  expect((await downloadJson(page, /^Download Riley’s data first/)).profile.name).toBe('Riley Kessler');
  await tapButton(page, 'Delete Riley’s account');
  await tapButton(page, 'Delete for good');
  await page.getByRole('button', {name: /^Sam Kessler/}).waitFor();
  await expect(page.getByRole('button', {name: /^Riley Kessler/})).toHaveCount(0);
});

test('privacy: the notice opens before sign-up', async ({openApp}) => {
  const page = await openApp(null);
  await tapButton(page, 'Privacy');
  await expect(findText(page, 'We never sell your data')).toBeVisible();
});
