import {onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {callApi, renderApp} from './support/renderApp';

afterEach(() => onlineManager.setOnline(true));

test('offline: a row that sends a request is no longer a button', async () => {
  const {teams} = await callApi('coach', 'GET', '/teams');
  await renderApp('coach', `/teams/${teams[0].team.id}/settings`);
  await screen.findByRole('button', {name: /^Export the roster/});
  act(() => onlineManager.setOnline(false));
  expect(screen.queryByRole('button', {name: /^Export the roster/})).toBeNull();
});
