import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';
import {callApi, renderApp} from './support/renderApp';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', {name}));

async function getFacilityPath() {
  const [facility] = await callApi('facility', 'GET', '/facilities');
  return `/facilities/${facility.id}`;
}

async function layOutChart(label) {
  const chart = await screen.findByLabelText(label);
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 330}}});
  return chart;
}

test('a touch on the home’s chart shows that day’s values', async () => {
  await renderApp('facility');
  fireEvent(await layOutChart('Bookings per day'), 'responderGrant', {nativeEvent: {locationX: 325, locationY: 40}});
  expect(await screen.findByText(/ · \d+ bookings · \$/)).toBeOnTheScreen();
});

test('a screen reader steps through the heat map', async () => {
  await renderApp('facility', '/facility');
  fireEvent(await layOutChart('Utilisation by weekday and hour'), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
  expect(await screen.findByText('Mondays, 9 AM – 10 AM · closed')).toBeOnTheScreen();
});

test('a session in the grid is positioned by native styles, with a 44-point target', async () => {
  await renderApp('facility', '/bookings');
  const [session] = await screen.findAllByLabelText(/, (Court|Cage) \d, /);
  expect(session).toHaveStyle({position: 'absolute', height: 44});
});

test('the export goes to the share sheet', async () => {
  await renderApp('facility', '/bookings');
  fireEvent.press(await screen.findByLabelText('Export'));
  fireEvent.press(await screen.findByText('Export CSV'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/bookings-.*\.csv$/), {mimeType: 'text/csv'}));
});

test('blocking part of a day asks for its hours', async () => {
  await renderApp('facility', `${await getFacilityPath()}/blocks/new`);
  fireEvent(await screen.findByLabelText('All day'), 'valueChange', false);
  expect(await screen.findByLabelText(/^Blocked from/)).toBeOnTheScreen();
});

test('a new space is named after the last one', async () => {
  await renderApp('facility', `${await getFacilityPath()}/spaces`);
  await pressButton('Add a space');
  expect(await screen.findByDisplayValue('Cage 4')).toBeOnTheScreen();
});

test('an athlete sees a facility’s hours and trainers', async () => {
  await renderApp('athlete', await getFacilityPath());
  expect(await screen.findByText('Mon – Fri')).toBeOnTheScreen();
  expect(screen.getByText(/Maya Ellison/)).toBeOnTheScreen();
});
