import {beforeEach, expect, test} from 'vitest';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {addTeamPlayer, createSampleTeam} from '#dev/factories/createTeam';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();
let team;
let teenager;

beforeEach(async () => {
  team = await createSampleTeam(stack);
  teenager = await createAccount(stack, {age: 15});
  await addTeamPlayer(stack, team, teenager);
});

const postAnnouncement = () => stack.sendRequest(team.coach, 'POST', `/teams/${team.id}/announcements`, {text: 'Hello', isPinned: false});

test('an announcement that only one minor would read is refused', async () => {
  expect((await postAnnouncement()).status).toBe(409);
});

test('it is accepted once the minor has a guardian', async () => {
  await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), teenager);
  expect((await postAnnouncement()).status).toBe(200);
});

test('it is accepted once the team has a second player', async () => {
  await addTeamPlayer(stack, team, await createAccount(stack, {age: 15}));
  expect((await postAnnouncement()).status).toBe(200);
});
