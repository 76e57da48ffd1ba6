import {abbreviateName} from '@repside/contract/people';
import {createAccount} from '#dev/factories/createAccount';
import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {expect, test} from '../support/apiFixtures';
import {getFutureDate} from '../support/bookingActions';

const QUERY_VALUES = {
  tab: ['upcoming', 'pending', 'past'],
  startDate: [getFutureDate(-40)],
  endDate: [getFutureDate(40)],
  date: [0, 1, 2, 3, 4, 5, 6].map(getFutureDate),
};

/** The ids of the child and of the records that involve them. */
async function listRelatedIds(stack, childId) {
  const {rows} = await stack.context.pool.query(`
    select $1::uuid as id
    union select unnest(array[id, trainer_id, facility_id]) from bookings where athlete_id = $1
    union select unnest(array[id, team_id]) from team_members where user_id = $1
    union (select event_id from team_event_responses join team_members member on member.id = member_id where user_id = $1 limit 2)
    union select announcement.id from team_announcements announcement join team_members using (team_id) where user_id = $1
    union select id from videos where author_id = $1`, [childId]);
  return rows.map(({id}) => id).filter(Boolean);
}

/** Every GET route of the OpenAPI document, once for each of `ids` and of `QUERY_VALUES`. */
function listUrls(stack, ids) {
  return Object.entries(stack.server.api.swagger().paths).filter(([, {get}]) => get).flatMap(([path, {get}]) => {
    const paths = path.includes('{id}') ? ids.map((id) => path.replace('{id}', id)) : [path];
    const queryNames = (get.parameters ?? []).filter(({name, required}) => required && QUERY_VALUES[name]).map(({name}) => name);
    const appendQuery = (urls, name) => urls.flatMap((url) => QUERY_VALUES[name].map((value) => `${url}${name}=${value}&`));
    return queryNames.reduce(appendQuery, paths.map((url) => `${url.replace('{kind}', 'roster')}?`));
  });
}

/** Ignores activity, which holds notices that were delivered earlier. */
async function listUrlsNamingChild(stack, viewers, urls, child) {
  const matches = [];
  for (const viewer of viewers) {
    for (const url of urls.filter((candidate) => !['/activities?', '/me/export?'].includes(candidate))) {
      const {body} = await stack.sendRequest(viewer, 'GET', url);
      const text = JSON.stringify(body, (key, value) => (key === 'activities' ? undefined : value));
      if (text.includes(child.name) || text.includes(abbreviateName(child.name))) matches.push(`${viewer.role} ${url}`);
    }
  }
  return matches;
}

async function loadSampleChild(stack) {
  const parent = await signInSampleAccount(stack, 'parent');
  const child = (await stack.callApi(parent, 'GET', '/family')).children.find(({age}) => age < 13);
  return {parent, child, urls: listUrls(stack, await listRelatedIds(stack, child.id))};
}

test('privacy: after consent is revoked, no read names the child to those who could see them before', async ({stack}) => {
  const {parent, child, urls} = await loadSampleChild(stack);
  const viewers = await Promise.all(['trainer', 'coach', 'facility', 'athlete', 'admin'].map((role) => signInSampleAccount(stack, role)));
  expect(await listUrlsNamingChild(stack, viewers.slice(0, 1), urls, child)).not.toEqual([]);
  await stack.callApi(parent, 'DELETE', `/children/${child.id}/consent`);
  expect(await listUrlsNamingChild(stack, viewers, urls, child)).toEqual([]);
});

test('privacy: no read names a child to a stranger who knows the ids of their records', async ({stack}) => {
  const {child, urls} = await loadSampleChild(stack);
  const strangers = await Promise.all(['parent', 'trainer', 'coach', 'facility'].map((role) => createAccount(stack, {role})));
  expect(await listUrlsNamingChild(stack, strangers, urls, child)).toEqual([]);
});
