import {fireEvent, screen} from '@testing-library/react-native';
import {getDocumentAsync} from 'expo-document-picker';
import {openSettings} from 'expo-linking';
import {renderApp} from './support/renderApp';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: async () => ({granted: false}),
  requestMediaLibraryPermissionsAsync: async () => ({granted: false}),
}));

async function chooseSource(name) {
  await renderApp('trainer', '/verification');
  fireEvent.press((await screen.findAllByRole('button', {name: 'Renew'}))[0]);
  fireEvent.press(await screen.findByRole('button', {name}));
}

test.each([[/Take a photo/, 'Camera access is off'], [/Choose a photo/, 'Photo access is off']])('%s without permission links to Settings', async (source, title) => {
  openSettings.mockClear();
  await chooseSource(source);
  await screen.findByText(title);
  fireEvent.press(screen.getByRole('button', {name: 'Open Settings'}));
  expect(openSettings).toHaveBeenCalled();
});

test('an oversize file is refused before it is sent', async () => {
  getDocumentAsync.mockResolvedValue({assets: [{uri: 'file:///scan.pdf', size: 40_000_000}]});
  await chooseSource(/Choose a file/);
  expect(await screen.findByText(/That file is over 15 MB/)).toBeOnTheScreen();
});

test('an admin opens the oldest case and enlarges its picture', async () => {
  await renderApp('admin');
  fireEvent.press(await screen.findByRole('button', {name: 'Review this document'}));
  expect(await screen.findByText('Katherine Winterbourne')).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', {name: 'Enlarge the document'}));
  expect((await screen.findByLabelText('Page 1 of the document')).props.source.uri).toMatch(/^data:image\/jpeg/);
});

test.each([
  ['/desk/problems', 'Release'],
  ['/desk/reviews', 'Hide'],
  ['/desk/videos', 'Remove'],
  ['/desk/trainers', 'Approved'],
  ['/desk/audit', 'Document approved'],
])('%s renders its rows', async (path, text) => {
  await renderApp('admin', path);
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
});
