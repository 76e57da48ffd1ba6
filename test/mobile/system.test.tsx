import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import {renderApp} from './support/renderApp';

const backListeners = new Set();

/** Returns whether the app handled the press. Android closes an app that does not. */
const pressBackButton = () => act(async () => [...backListeners].reverse().some((listener) => listener()));
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', {name}));

beforeAll(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.add(listener);
    return {remove: () => backListeners.delete(listener)};
  });
});

test('a sheet hides the screen under it from screen readers', async () => {
  await renderApp('athlete', '/discover');
  await pressButton('Filters');
  await screen.findByRole('heading', {name: 'Filters'});
  expect(screen.queryByRole('button', {name: 'Open menu'})).toBeNull();
});

test('a field error is announced to screen readers', async () => {
  await renderApp(null);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'not an address');
  await pressButton('Send me a code');
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an e-mail address like name@example.com'));
});

test('a text input has physical padding on each side', async () => {
  await renderApp(null);
  expect(await screen.findByLabelText('E-mail')).toHaveStyle({paddingLeft: 14, paddingRight: 14, paddingTop: 10, paddingBottom: 10});
});

if (Platform.OS === 'android') {
  test('back on a screen opened by a link opens the start screen', async () => {
    await renderApp('parent', '/cards');
    await screen.findByRole('heading', {name: 'Cards'});
    await pressBackButton();
    expect(await screen.findByRole('button', {name: 'Open menu'})).toBeOnTheScreen();
  });

  test('back on the start screen closes the app', async () => {
    await renderApp('parent');
    await screen.findByRole('button', {name: 'Open menu'});
    expect(await pressBackButton()).toBe(false);
  });

  test('back closes only the top sheet', async () => {
    await renderApp('athlete', '/discover');
    await pressButton('Filters');
    await pressButton(/^From/);
    await screen.findByRole('heading', {name: 'From'});
    await pressBackButton();
    expect(screen.getByRole('heading')).toHaveTextContent('Filters');
  });
}
