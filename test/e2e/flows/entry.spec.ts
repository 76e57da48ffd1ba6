import {completeOnboarding, findText, openMenuLink, signInWithCode, tapButton} from '../support/actions';
import {expect, test} from '../support/fixtures';

const newAthlete = {roleLabel: 'Athlete', name: 'Noa Vance', username: 'noa_v', birthDate: '2005-06-01', zip: '78701'};

async function signUp({stack, openApp}, overrides) {
  const page = await openApp(null);
  await signInWithCode(page, stack, 'noa@example.com');
  await completeOnboarding(page, {...newAthlete, ...overrides});
  return page;
}

test('check 1: an athlete born in 2015 waits for a parent and cannot reach Discover', async ({stack, openApp}) => {
  const page = await signUp({stack, openApp}, {birthDate: '2015-06-01'});
  await expect(findText(page, 'Waiting for parent')).toBeVisible();
  await page.goto(new URL('/app/discover', page.url()).href);
  await expect(findText(page, 'Waiting for parent')).toBeVisible();
  await expect(page.getByText('Find a trainer')).toHaveCount(0);
});

test('a user outside the launch states reaches the waitlist', async ({stack, openApp}) => {
  const page = await signUp({stack, openApp}, {zip: '02134'});
  await expect(findText(page, 'You’re on the waitlist')).toBeVisible();
});

test('a server error shows at its field, and the form can be corrected', async ({stack, openApp}) => {
  const page = await signUp({stack, openApp}, {username: 'mayahoops'});
  await expect(findText(page, 'That username is taken')).toBeVisible();
  await page.getByLabel('Username').fill('noa_v');
  await tapButton(page, 'Create my account');
  await expect(page.getByRole('heading', {name: 'Find a trainer'})).toBeVisible();
});

test('a wrong code shows an inline error', async ({openApp}) => {
  const page = await openApp(null);
  await page.getByLabel('E-mail').fill('noa@example.com');
  await tapButton(page, 'Send me a code');
  await page.getByLabel('Code digit').first().pressSequentially('000000', {delay: 50});
  await expect(page.getByRole('alert')).toHaveText(/That code isn’t right/);
});

test('a link opened while signed out is followed after signing in', async ({stack, openApp}) => {
  const page = await openApp(null, '/activity');
  await signInWithCode(page, stack, 'jordanp@example.com');
  await expect(page.getByRole('heading', {name: 'Activity'})).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', {name: 'Find a trainer'})).toBeVisible();
});

test('signing out lasts through a restart', async ({openApp}) => {
  const page = await openApp('athlete');
  await openMenuLink(page, 'Sign out');
  await expect(page.getByRole('button', {name: 'Send me a code'})).toBeVisible();
  await page.reload();
  await page.getByRole('button', {name: 'Send me a code'}).click({trial: true});
  await expect(page.getByRole('tab')).toHaveCount(0);
});
