import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openURL} from 'expo-linking';
import {openAuthSessionAsync} from 'expo-web-browser';
import {Platform} from 'react-native';
import {callApi, renderApp} from './support/renderApp';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn(async () => ({type: 'cancel'}))}));

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', {name}));

// The iOS and Android runs share one server, so each adds its own child.
const addChildWithoutConsent = (firstName) => callApi('facility', 'POST', '/children', {name: `${firstName} ${Platform.OS}`, birthDate: '2022-05-05'});

test('a parent opens a child from Family, where posting videos is off', async () => {
  await renderApp('parent', '/family');
  await pressButton(/Riley Kessler/);
  expect(await screen.findByLabelText('Allow posting videos')).toHaveProp(Platform.select({ios: 'value', android: 'on'}), false);
});

test('a guardian link opens through a deep link while signed out', async () => {
  const {id} = await addChildWithoutConsent('Ivy');
  const {token} = await callApi('facility', 'POST', `/children/${id}/consent`, {isGuardian: true});
  await renderApp(null, `/guardian/${token}`);
  expect(await screen.findByText('Notice to parents')).toBeOnTheScreen();
});

test('leaving the card page in the system browser reports an unfinished check', async () => {
  const {id} = await addChildWithoutConsent('Kit');
  await renderApp('facility', `/children/${id}/consent`);
  fireEvent(await screen.findByLabelText(/parent or legal guardian/), 'valueChange', true);
  await pressButton('Continue to card check');
  await pressButton('Check my card · $0.50');
  expect(await screen.findByText(/The card check wasn’t finished/)).toBeOnTheScreen();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.stringMatching(/^http/), 'repside://processor-return', expect.anything());
});

test('Contact us opens the mail app', async () => {
  await renderApp('athlete', '/about');
  await pressButton(/Contact us/);
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('mailto:support@repside.example'));
});

test('deletion shows its preview before it can be confirmed', async () => {
  await renderApp('parent', '/settings');
  await pressButton('Delete account');
  expect(await screen.findByText('After 30 days')).toBeOnTheScreen();
  expect(screen.queryByText('Delete for good')).toBeNull();
});

test('a parent who asks for a sign-in for a child reaches the code page', async () => {
  await renderApp('parent', '/family');
  await pressButton(/Sam Kessler/);
  await pressButton(/Give Sam a sign-in/);
  fireEvent.changeText(await screen.findByLabelText('Sam’s e-mail'), `sam.${Platform.OS}@example.com`);
  fireEvent.changeText(screen.getByLabelText('Username'), `sam_${Platform.OS}`);
  await pressButton('Send the code');
  expect(await screen.findByRole('heading', {name: 'Confirm the address'})).toBeOnTheScreen();
});
