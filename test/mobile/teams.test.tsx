import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openURL} from 'expo-linking';
import {Platform, Share} from 'react-native';
import {callApi, renderApp} from './support/renderApp';

const findTeamItem = async (name) => (await callApi('coach', 'GET', '/teams')).teams.find(({team}) => team.name === name);
const pressText = async (text) => fireEvent.press(await screen.findByText(text));

test('the coach’s home shows each team’s invite code', async () => {
  await renderApp('coach');
  expect(await screen.findAllByText('Invite code')).toHaveLength(3);
});

test('an invite goes to the system share sheet with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});
  const {team} = await findTeamItem('Hill Country Hawks');
  await renderApp('coach', `/teams/${team.id}`);
  fireEvent.press(await screen.findByLabelText('Share the code'));
  await pressText('Share invite');
  expect(share).toHaveBeenCalledWith({message: expect.stringContaining(`/app/join/${team.inviteCode}`)});
});

test('the tab bar under a team opens another tab', async () => {
  const {team} = await findTeamItem('Hill Country Hawks');
  await renderApp('coach', `/teams/${team.id}`);
  fireEvent.press(await screen.findByLabelText('Home'));
  expect(await screen.findByText('@coachmarcus')).toBeOnTheScreen();
});

test('an event’s players are filtered by their answer', async () => {
  const {nextEvent} = await findTeamItem('Hill Country Hawks');
  await renderApp('coach', `/events/${nextEvent.id}`);
  await screen.findByText('Sam Kessler');
  fireEvent.press(screen.getByRole('checkbox', {name: 'No reply'}));
  await screen.findByText('Riley Kessler');
  expect(screen.queryByText('Sam Kessler')).toBeNull();
});

test('an invite link shows the team before joining', async () => {
  const {team} = await findTeamItem('Hill Country Hawks');
  await renderApp('athlete', `/join/${team.inviteCode}`);
  expect(await screen.findByText('Coached by Marcus Bellweather')).toBeOnTheScreen();
});

test('an athlete answers an event', async () => {
  const {nextEvent} = await findTeamItem('Capital City Elite');
  await renderApp('athlete', `/events/${nextEvent.id}`);
  fireEvent.press(await screen.findByRole('radio', {name: 'Maybe'}));
  expect(await screen.findByRole('radio', {name: 'Maybe', checked: true})).toBeOnTheScreen();
});

test('directions open in the platform’s maps app', async () => {
  const {nextEvent} = await findTeamItem('Hill Country Hawks');
  await renderApp('parent', `/events/${nextEvent.id}`);
  await pressText('Directions');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(Platform.select({android: /^geo:.*Sample/, ios: /maps\.apple\.com.*Sample/})));
});

test('the calendar feed opens in the platform’s calendar', async () => {
  await callApi('parent', 'POST', '/me/calendar-feed', {});
  await renderApp('parent', '/agenda');
  await pressText('Sync');
  await pressText('Add to my calendar');
  const expectedUrl = Platform.select({android: /^https:\/\/calendar\.google\.com.*cid=webcal/, ios: /^webcal:/});
  await waitFor(() => expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl)));
});

test('the event form shows a missing date at its field', async () => {
  const {team} = await findTeamItem('Hill Country Hawks');
  await renderApp('coach', `/teams/${team.id}/event-editor`);
  await pressText('Add and tell the team');
  expect(await screen.findByText('Choose a date')).toBeOnTheScreen();
});
