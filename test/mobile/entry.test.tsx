import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {scheduleNotificationAsync} from 'expo-notifications';
import {AppState} from 'react-native';
import {renderApp} from './support/renderApp';

test('Welcome shows an error at the field for a malformed address', async () => {
  await renderApp(null);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'not an address');
  fireEvent.press(screen.getByRole('button', {name: 'Send me a code'}));
  expect(await screen.findByText('Enter an e-mail address like name@example.com')).toBeOnTheScreen();
});

test('theme classes resolve to native styles', async () => {
  await renderApp(null);
  expect(await screen.findByRole('button', {name: 'Send me a code'})).toHaveStyle({backgroundColor: '#d9230f', minHeight: 48, borderRadius: 10});
  expect(screen.getByText('Send me a code')).toHaveStyle({fontFamily: 'Barlow_600SemiBold', fontSize: 16});
});

test('a deep link opens its screen', async () => {
  await renderApp('athlete', '/activity');
  expect(await screen.findByRole('heading', {name: 'Activity'})).toBeOnTheScreen();
});

test('the side menu shows who is signed in', async () => {
  await renderApp('athlete');
  fireEvent.press(await screen.findByRole('button', {name: 'Open menu'}));
  expect(await screen.findByText('@jordanp')).toBeOnTheScreen();
});

test('a push in the background becomes a system notification', async () => {
  const {realtime} = await renderApp('athlete');
  await screen.findByRole('button', {name: 'Open menu'});
  AppState.currentState = 'background';
  act(() => realtime.events.emit('push', {title: 'Session confirmed', text: 'See you there', path: '/bookings'}));
  const content = {title: 'Session confirmed', body: 'See you there', data: {path: '/bookings'}};
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledWith(expect.objectContaining({content})));
});
