import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderApp} from './support/renderApp';

const mockRenderScreen = jest.fn();
jest.mock('@/components/screens/about/FaqScreen/FaqScreen', () => ({FaqScreen: () => mockRenderScreen()}));

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockRenderScreen.mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp('parent', '/faq');
  await screen.findByText('Something went wrong');
});

test('Back leaves a screen that failed to render', async () => {
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  expect(await screen.findByRole('heading', {name: 'Find a trainer'})).toBeOnTheScreen();
});

test('Retry renders a failed screen again', async () => {
  mockRenderScreen.mockImplementation(() => <Text>Questions</Text>);
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(await screen.findByText('Questions')).toBeOnTheScreen();
});
