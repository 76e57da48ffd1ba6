import {readFileSync} from 'node:fs';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {addTeamPlayer, buildEventInput} from '#dev/factories/createTeam';

export const readImportSample = (fileName) => readFileSync(new URL(`../../support/teamImports/${fileName}`, import.meta.url));

export function buildFileForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'team.csv');
  return form;
}

export const createTeamHelpers = (stack) => ({
  /** Creates a guardian whose child is an accepted player of `team`. */
  async addFamily(team, {name = 'Kit Lindqvist', age = 12} = {}) {
    const guardian = await createAccount(stack, {role: 'parent'});
    const child = await createManagedChild(stack, guardian, name, age);
    return {guardian, child, member: await addTeamPlayer(stack, team, child)};
  },
  joinTeam: (team, user, athlete = user) => stack.sendRequest(user, 'POST', '/teams/join', {code: team.inviteCode, athleteId: athlete.id}),
  createEvent: (team, input) => stack.callApi(team.coach, 'POST', `/teams/${team.id}/events`, buildEventInput(stack, input)),
  updateEvent: (team, event, input) => stack.sendRequest(team.coach, 'PUT', `/team-events/${event.id}`, buildEventInput(stack, input)),
  getDashboard: (team, user = team.coach) => stack.callApi(user, 'GET', `/teams/${team.id}`),
  getEventDetail: (event, user) => stack.callApi(user, 'GET', `/team-events/${event.id}`),
  listPlayers: async (team, user = team.coach) => (await stack.callApi(user, 'GET', `/teams/${team.id}/roster`)).items,
  listEventPlayers: async (event, user) => (await stack.callApi(user, 'GET', `/team-events/${event.id}/players`)).items,
  listEvents: async (team) => (await stack.callApi(team.coach, 'GET', `/teams/${team.id}/events`)).items,
  /** Runs the due jobs first, because a job delivers the notices to a whole team. */
  async listNoticeTitles(user) {
    await stack.runDueJobs();
    return (await stack.callApi(user, 'GET', '/activities')).items.map(({title}) => title);
  },
  importFile: (team, kind, content) => stack.callApi(team.coach, 'POST', `/teams/${team.id}/imports/${kind}`, buildFileForm(content)),
});
