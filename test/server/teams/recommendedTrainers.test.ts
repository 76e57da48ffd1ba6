import {beforeEach, expect, test} from 'vitest';
import {createSampleTeam} from '#dev/factories/createTeam';
import {createTrainer} from '#dev/factories/createTrainer';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily} = createTeamHelpers(stack);
let team;
let trainer;
let url;

beforeEach(async () => {
  team = await createSampleTeam(stack);
  trainer = await createTrainer(stack);
  url = `/teams/${team.id}/trainers`;
  await stack.callApi(team.coach, 'PUT', `${url}/${trainer.id}`);
});

test('a family sees the trainers that the coach recommends', async () => {
  expect(await stack.callApi((await addFamily(team)).guardian, 'GET', url)).toMatchObject({canManage: false, trainers: [{id: trainer.id}]});
});

test('a suspended trainer is no longer recommended', async () => {
  await stack.context.pool.query('update trainer_profiles set suspended_at = now() where user_id = $1', [trainer.id]);
  expect((await stack.callApi(team.coach, 'GET', url)).trainers).toEqual([]);
});

test('an unverified trainer cannot be recommended', async () => {
  const {id} = await createTrainer(stack, {profile: {verification: 'pending'}});
  expect((await stack.sendRequest(team.coach, 'PUT', `${url}/${id}`)).status).toBe(404);
});
