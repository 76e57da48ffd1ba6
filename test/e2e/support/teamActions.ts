import {expect} from '@playwright/test';
import {range} from 'es-toolkit';
import {createAccount} from '#dev/factories/createAccount';
import {addTeamPlayer} from '#dev/factories/createTeam';
import {findText, tapButton, tapTab} from './actions';

/** Starts on any tab of an athlete or parent, and ends on the team's screen. `childFirstName` picks one of a guardian's children. */
export async function joinTeamWithCode(page, code, childFirstName) {
  await tapTab(page, 'Teams');
  await tapButton(page, 'Join a team');
  if (childFirstName) await page.getByRole('checkbox', {name: new RegExp(`^${childFirstName},`)}).click();
  await page.getByLabel('Team code').fill(code);
  await expect(findText(page, /^Coached by/)).toBeVisible();
  await tapButton(page, 'Join team');
  await expect(page.getByRole('button', {name: 'Team settings'})).toBeVisible();
}

/** Adds accepted players named `Player 10`, `Player 11` and so on. */
export const addNumberedPlayers = (stack, team, playerCount) =>
  Promise.all(range(10, 10 + playerCount).map(async (number) => addTeamPlayer(stack, team, await createAccount(stack, {name: `Player ${number}`, age: 14}))));

/** Starts on the import screen. */
export async function chooseCsvFile(page, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, /^Choose (a CSV|another) file/)]);
  await chooser.setFiles({name: 'spring.csv', mimeType: 'text/csv', buffer: Buffer.from(content)});
}
