import {addCard, createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createSampleTeam} from '#dev/factories/createTeam';
import {readChildSignInCode} from '#test/support/readChildSignInCode';
import {findText, openMenuLink, signInWithCode, tapButton} from '../support/actions';
import {confirmRequest, requestSession} from '../support/bookingActions';
import {expect, test} from '../support/bookingFixtures';
import {agreeAsGuardian, answerGuardianLink, passCardCheck, requestChildSignInCode, submitNewChild, waitForLinkPath} from '../support/familyActions';
import {joinTeamWithCode} from '../support/teamActions';

async function createFamily(stack, role = 'parent') {
  const parent = await createAccount(stack, {role, name: 'Robin Lund'});
  await addCard(stack, parent);
  return {parent, ivy: await createManagedChild(stack, parent, 'Ivy Lund', 9), sky: await createManagedChild(stack, parent, 'Sky Lund', 14)};
}

test('family: a parent adds a 9-year-old and a 14-year-old, books for both and sees both on one agenda', async ({stack, openApp, trainer}) => {
  const parent = await createAccount(stack, {role: 'parent'});
  await addCard(stack, parent);
  const page = await openApp(parent, '/family');
  await submitNewChild(page, 'Sky Lund', 14);
  await submitNewChild(page, 'Ivy Lund', 9);
  await agreeAsGuardian(page);
  await passCardCheck(page);
  await findText(page, 'Consent given').waitFor();

  for (const choices of [{athleteName: 'Ivy', time: '10:00 AM'}, {athleteName: 'Sky', time: '2:00 PM'}]) {
    await page.goto(new URL(`/app/trainers/${trainer.id}/book`, page.url()).href);
    await requestSession(page, choices);
  }
  await openMenuLink(page, 'Agenda');
  await expect(page.getByRole('button', {name: /Session with Taylor Brookhaven/})).toHaveText([/10:00 AM.*Ivy/, /2:00 PM.*Sky/]);
});

test('family: a parent joins a team for a 9-year-old and a 14-year-old', async ({stack, openApp}) => {
  const {parent} = await createFamily(stack);
  const team = await createSampleTeam(stack);
  for (const childName of ['Ivy', 'Sky']) await joinTeamWithCode(await openApp(parent), team.inviteCode, childName);
  const {items: players} = await stack.callApi(team.coach, 'GET', `/teams/${team.id}/roster`);
  expect(players.map(({name}) => name).toSorted()).toEqual(['Ivy Lund', 'Sky Lund']);
});

test('family: a coach books for their own child, starting from Family', async ({stack, openApp, trainer}) => {
  const {parent} = await createFamily(stack, 'coach');
  const page = await openApp(parent, '/family');
  await tapButton(page, 'Trainers');
  await page.getByRole('button', {name: new RegExp(`^${trainer.name}`)}).click();
  await tapButton(page, 'Book');
  await requestSession(page, {athleteName: 'Sky'});
  await expect(findText(page, /Sky/)).toBeVisible();
});

test('family: an invited second guardian is told of a booking, and does not see the card of the first', async ({stack, openApp, trainer}) => {
  const {parent, ivy} = await createFamily(stack);
  const secondGuardian = await createAccount(stack, {role: 'parent'});
  const page = await openApp(parent, `/children/${ivy.id}`);
  await tapButton(page, 'Invite');
  await page.getByLabel('Their e-mail').fill(secondGuardian.email);
  await tapButton(page, 'Send the link');
  const secondPage = await openApp(secondGuardian, await waitForLinkPath(stack, secondGuardian.email));
  await answerGuardianLink(secondPage, ivy.birthDate);
  await passCardCheck(secondPage);
  await tapButton(secondPage, 'Done');

  await requestSession(await openApp(parent, `/trainers/${trainer.id}/book`), {athleteName: 'Ivy'});
  await confirmRequest(await openApp(trainer));
  await openMenuLink(secondPage, 'Activity');
  await secondPage.getByRole('button', {name: /^Session confirmed/}).first().click();
  await findText(secondPage, 'Receipt').waitFor();
  await expect(secondPage.getByText('4242')).toHaveCount(0);
});

test('family: a parent gives a 14-year-old a sign-in, which opens the session booked for them', async ({stack, openApp, insertSession}) => {
  const {parent, sky} = await createFamily(stack);
  await insertSession(72, {athlete: sky, payer: parent});
  const page = await openApp(parent, `/children/${sky.id}`);
  await tapButton(page, /^Give Sky a sign-in/);
  await requestChildSignInCode(page, 'sky@example.com', 'sky_l');
  await page.getByLabel('Code digit').first().fill(readChildSignInCode(stack, 'sky@example.com'));
  await findText(page, 'Age 14 · @sky_l').waitFor();

  const childPage = await openApp(null, '/agenda');
  await signInWithCode(childPage, stack, 'sky@example.com');
  await expect(childPage.getByRole('button', {name: /Session with Taylor Brookhaven/})).toBeVisible();
});

test('family: a parent who added a teenager passes a card check before giving them a sign-in', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'parent'}), '/family');
  await submitNewChild(page, 'Sky Lund', 14);
  await tapButton(page, /^Sky Lund/);
  await tapButton(page, /^Give Sky a sign-in/);
  await passCardCheck(page);
  await requestChildSignInCode(page, 'sky@example.com', 'sky_l');
  await expect(page.getByLabel('Code digit').first()).toBeVisible();
});

test('family: revoking consent refunds the amount that its sheet states', async ({stack, openApp, insertSession, readLedger}) => {
  const {parent, ivy} = await createFamily(stack);
  await insertSession(10, {athlete: ivy, payer: parent});
  const page = await openApp(parent, `/children/${ivy.id}`);
  await tapButton(page, 'Revoke');
  await expect(page.getByRole('dialog')).toContainText('Paid$90.00Late cancellation−$45.00Refund$45.00');
  await tapButton(page, 'Revoke and lock');
  await expect.poll(readLedger).toContain('refund 4500');
});

test('family: a parent who left the consent unfinished completes it from the booking screen', async ({stack, openApp, trainer}) => {
  const page = await openApp(await createAccount(stack, {role: 'parent'}), `/trainers/${trainer.id}/book`);
  await submitNewChild(page, 'Ivy Lund', 9);
  await findText(page, 'Notice to parents').waitFor();
  await tapButton(page, 'Close');
  await tapButton(page, 'Add a child');
  await tapButton(page, /Finish adding Ivy/);
  await agreeAsGuardian(page);
  await passCardCheck(page);
  await expect(page.getByRole('checkbox', {name: 'Ivy,'})).toBeVisible();
});
