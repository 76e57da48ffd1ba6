import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, renderHook, screen, waitFor, within} from '@testing-library/react-native';
import {impactAsync} from 'expo-haptics';
import {getCurrentPositionAsync, getForegroundPermissionsAsync, requestForegroundPermissionsAsync} from 'expo-location';
import {parseDollars} from '@/components/blocks/DollarField/parseDollars';
import {projectToScreen, zoomCamera} from '@/components/screens/trainers/DiscoverScreen/components/TrainerMap/camera';
import {listRingLabelPositions, PIN_SIZE, placeLabels} from '@/components/screens/trainers/DiscoverScreen/components/TrainerMap/layout';
import {AccountContext} from '@/hooks/useAccount';
import {useDevicePosition} from '@/hooks/useDevicePosition';
import {listPageItems} from '@/utils/cursorPaging';
import {accounts} from './support/fixture';
import {callApi, renderApp} from './support/renderApp';

const profilePath = `/trainers/${accounts.trainer.id}`;

function renderDevicePosition(age) {
  const queryClient = new QueryClient({defaultOptions: {queries: {gcTime: 0}}});
  const wrapper = ({children}) => (
    <QueryClientProvider client={queryClient}><AccountContext value={{user: {age}}}>{children}</AccountContext></QueryClientProvider>
  );
  return {queryClient, ...renderHook(useDevicePosition, {wrapper})};
}

beforeEach(() => {
  for (const mock of [getForegroundPermissionsAsync, requestForegroundPermissionsAsync, impactAsync]) mock.mockClear();
});

test('a permitted device position is rounded to two decimal places', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({granted: true});
  getCurrentPositionAsync.mockResolvedValueOnce({coords: {latitude: 33.799812, longitude: -84.386144}});
  const {result} = renderDevicePosition(13);
  await waitFor(() => expect(result.current.position).toEqual({lat: 33.8, lng: -84.39}));
});

test('a child under 13 is never asked for their location', async () => {
  const {result, queryClient} = renderDevicePosition(12);
  await act(() => queryClient.invalidateQueries());
  expect(result.current).toEqual({position: null});
  expect(getForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('Discover uses the profile ZIP when location is denied', async () => {
  await renderApp('athlete');
  expect(await screen.findByDisplayValue('Austin, TX 78701')).toBeOnTheScreen();
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the filter sheet shows an inverted price range at its field', async () => {
  await renderApp('athlete');
  fireEvent.press(await screen.findByLabelText('Filters'));
  fireEvent.changeText(await screen.findByLabelText(/^Lowest price/), '70');
  fireEvent.changeText(screen.getByLabelText(/^Highest price/), '40');
  fireEvent.press(screen.getByText('Show trainers'));
  expect(await screen.findByText('Can’t be below the lowest price')).toBeOnTheScreen();
});

test('a map pin opens its trainers’ cards', async () => {
  await renderApp('athlete');
  fireEvent.press(await screen.findByLabelText('Show map'));
  const map = await screen.findByTestId('trainer-map');
  fireEvent(map, 'layout', {nativeEvent: {layout: {width: 390, height: 560}}});
  fireEvent.press((await screen.findAllByLabelText(/^\d+ trainers? (at|from) \$/))[0]);
  expect(await within(map).findByText(/^Maya Ellison/)).toBeOnTheScreen();
});

test('the heart gives haptic feedback', async () => {
  await renderApp('parent', profilePath);
  fireEvent.press(await screen.findByLabelText(/Maya Ellison (to|from) favourites/));
  await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));
});

test('the reviews screen shows the trainer’s review count', async () => {
  const {ratingCount} = await callApi('parent', 'GET', profilePath);
  await renderApp('parent', `${profilePath}/reviews`);
  expect(await screen.findByText(`${ratingCount} reviews`)).toBeOnTheScreen();
});

test('the editor previews an unsaved headline', async () => {
  await renderApp('trainer', '/trainer-profile');
  fireEvent.changeText(await screen.findByLabelText('Headline'), 'Unsaved headline');
  fireEvent.press(screen.getByText('Preview'));
  expect(await screen.findByText('Unsaved headline')).toBeOnTheScreen();
});

test('an item that two pages both hold is listed once', () => {
  const pages = [{items: [{id: 'a'}, {id: 'b'}]}, {items: [{id: 'c'}, {id: 'a'}]}];
  expect(listPageItems({pages})).toEqual([{id: 'a'}, {id: 'b'}, {id: 'c'}]);
});

test('a ring’s label that a pin displaces stays on the ring', () => {
  const candidates = listRingLabelPositions(5).map((position) => ({...position, width: 30, height: 19}));
  const [label] = placeLabels([candidates], [{...candidates[0], ...PIN_SIZE}], 12);
  expect(label).not.toBe(candidates[0]);
  expect(Math.hypot(label.x, label.y)).toBeCloseTo(5);
});

test('pinching keeps the map position under the fingers in place', () => {
  const [size, camera, point] = [{width: 390, height: 560}, {x: 3, y: -2, pointsPerMile: 20}, {x: 7, y: 4}];
  const focus = projectToScreen(point, camera, size);
  expect(projectToScreen(point, zoomCamera(camera, 2, focus, size, 100), size)).toEqual(focus);
});

test.each([
  ['40', 4000], [' $67.5 ', 6750], ['45,50', 4550], ['1,000', 100_000], ['', undefined], ['forty', NaN], ['1.999', NaN],
])('parseDollars("%s") is %s', (text, expectedCents) => {
  expect(parseDollars(text)).toBe(expectedCents);
});
