import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {parseISO} from 'date-fns/parseISO';
import {createEventInCalendarAsync} from 'expo-calendar/legacy';
import {openURL} from 'expo-linking';
import {Platform} from 'react-native';
import {accounts} from './support/fixture';
import {callApi, renderApp} from './support/renderApp';

// Both presets run at once against one server, so each writes to its own date.
const DAY_OFFSET = Platform.select({ios: 40, android: 41});
const getFutureDate = (dayCount) => addLocalDays(getLocalDate(new Date(), 'America/Chicago'), dayCount);

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', {name, disabled: false}));

async function openUpcomingBooking() {
  const {items: [{id}]} = await callApi('trainer', 'GET', '/bookings?tab=upcoming');
  await renderApp('trainer', `/bookings/${id}`);
  return callApi('trainer', 'GET', `/bookings/${id}`);
}

async function pickDate(date) {
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await pressButton('Done');
  }
}

test('requesting a session leads to the Pending bookings', async () => {
  await renderApp('athlete', `/trainers/${accounts.trainer.id}/book?date=${getFutureDate(DAY_OFFSET)}`);
  await screen.findByRole('button', {name: /^Pay with/});
  await waitFor(() => {
    fireEvent.press(within(screen.getByLabelText('Time')).getByRole('radio', {name: '1:00 PM'}));
  });
  await pressButton('Request session · hold $60.00');
  expect(await screen.findByRole('tab', {name: 'Pending', selected: true})).toBeOnTheScreen();
  expect(await screen.findAllByText('$60.00 on hold')).not.toHaveLength(0);
});

test('"Add to calendar" opens the system form with the session’s times', async () => {
  const {startAt, endAt} = await openUpcomingBooking();
  await pressButton('Add to calendar');
  const expectedEvent = expect.objectContaining({startDate: new Date(startAt), endDate: new Date(endAt)});
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalledWith(expectedEvent));
});

test('"Directions" hands the address to the maps app', async () => {
  const {locationAddress} = await openUpcomingBooking();
  await pressButton('Directions');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(encodeURIComponent(locationAddress)));
});

test('the trainer’s home leads to Payouts', async () => {
  await renderApp('trainer');
  await screen.findByRole('heading', {name: 'Next 7 days'});
  await pressButton('Payouts');
  expect(await screen.findByText('Payouts are on')).toBeOnTheScreen();
});

test('weekly hours mark a range that ends before it starts', async () => {
  await renderApp('trainer', '/availability/hours');
  await pressButton(/^Monday until/);
  fireEvent.press(await screen.findByRole('radio', {name: '1:00 AM'}));
  expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
});

test('a day off is saved from the system date picker', async () => {
  const date = getFutureDate(DAY_OFFSET + 10);
  await renderApp('trainer', '/availability/dates');
  await pressButton(/^First day/);
  await pickDate(parseISO(date));
  await pressButton('Save time off');
  await screen.findByRole('heading', {name: 'Next 7 days'});
  const {exceptions} = await callApi('trainer', 'GET', '/availability');
  expect(exceptions).toContainEqual(expect.objectContaining({startDate: date, endDate: date, isBlocked: true}));
});

test('Cards lists the saved card', async () => {
  await renderApp('parent', '/cards');
  expect(await screen.findByText('Visa ending 4242')).toBeOnTheScreen();
});
