import {readFileSync} from 'node:fs';
import {MEGABYTE} from '@repside/contract/limits';
import {MAX_VIDEO_BYTES, VIDEO_TOO_LARGE_MESSAGE, VIDEO_TOO_LONG_MESSAGE} from '@repside/contract/videos';
import {focusManager} from '@tanstack/react-query';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {File, Paths} from 'expo-file-system';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {openSettings} from 'expo-linking';
import {openDatabaseAsync} from 'expo-sqlite';
import {Video as VideoCompressor} from 'react-native-compressor';
import {MIGRATIONS} from '@/db/migrations';
import {applyMigrations, openDeviceDatabase} from '@/db/openDeviceDatabase';
import {listStoredClipIds, openClip, storeClip} from '@/utils/UploadService/clipStorage';
import {compressClip} from '@/utils/UploadService/compressClip';
import {UploadStore} from '@/utils/UploadService/UploadStore';
import {renderApp} from './support/renderApp';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({granted: true}),
  requestCameraPermissionsAsync: async () => ({granted: false}),
  launchImageLibraryAsync: jest.fn(),
}));

const uploadRow = {videoId: 'video-1', storageId: 'sign-in-1', uploadUrl: '/uploads/video-1', sizeBytes: 3, sentBytes: 0, createdAt: 1};

function writeCacheFile(bytes = Uint8Array.of(1, 2, 3)) {
  const file = new File(Paths.cache, 'clip.mp4');
  file.create({overwrite: true});
  file.write(bytes);
  return file;
}

async function chooseClip(durationMs) {
  launchImageLibraryAsync.mockResolvedValue({assets: [{uri: 'file:///picked.mov', type: 'video', duration: durationMs}]});
  await renderApp('trainer', '/upload');
  fireEvent.press(await screen.findByRole('button', {name: 'Choose clip'}));
}

async function postClip(compressedBytes) {
  VideoCompressor.compress.mockResolvedValue(writeCacheFile(compressedBytes).uri);
  await chooseClip(90_200);
  await screen.findByRole('button', {name: 'Change clip'});
  fireEvent.press(screen.getByRole('button', {name: 'Post clip'}));
}

async function openFeed() {
  await renderApp('parent', '/feed');
  fireEvent(await screen.findByLabelText('Clips'), 'layout', {nativeEvent: {layout: {height: 750}}});
  await screen.findByRole('button', {name: 'Pause'});
  return screen.UNSAFE_getAllByType('VideoView').map((view) => view.props.player);
}

afterEach(() => focusManager.setFocused(undefined));

test('the feed plays the first clip muted and only preloads the second', async () => {
  const players = await openFeed();
  await waitFor(() => expect(players).toMatchObject([{playing: true, muted: true, loop: true}, {playing: false}]));
});

test('opening the feed requests its first page once', async () => {
  const {queryClient, realtime} = await renderApp('parent');
  // A socket event would refresh the poll for new videos.
  realtime.events.removeAllListeners('change');
  await screen.findByText(/^Maya Ellison/);
  const requestedOperations = [];
  queryClient.getQueryCache().subscribe(({action, query}) => action?.type === 'fetch' && requestedOperations.push(query.queryKey[0]._id));
  fireEvent.press(screen.getByText('Feed'));
  await screen.findByLabelText('Clips');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(requestedOperations.filter((operation) => operation === 'listFeed')).toHaveLength(1);
});

test('the feed pauses when the app goes to the background', async () => {
  const [player] = await openFeed();
  await waitFor(() => expect(player.playing).toBe(true));
  focusManager.setFocused(false);
  await waitFor(() => expect(player.playing).toBe(false));
});

test('a compressed clip is uploaded in chunks and published', async () => {
  const bytes = new Uint8Array(6 * MEGABYTE);
  bytes.set(readFileSync('dev/samples/clips/tennisRally.mp4'));
  await postClip(bytes);
  expect(await screen.findByText('Published', {}, {timeout: 90_000})).toBeOnTheScreen();
  expect(VideoCompressor.compress).toHaveBeenCalledWith('file:///picked.mov', expect.objectContaining({maxSize: 1280}), expect.any(Function));
});

test('a clip over 90 s is refused when picked', async () => {
  await chooseClip(91_000);
  expect(await screen.findByText(VIDEO_TOO_LONG_MESSAGE)).toBeOnTheScreen();
});

test('a clip over 200 MB after compression is refused before upload', async () => {
  await postClip(new Uint8Array(MAX_VIDEO_BYTES + 1));
  expect(await screen.findByText(VIDEO_TOO_LARGE_MESSAGE)).toBeOnTheScreen();
});

test('a denied camera permission links to Settings', async () => {
  await renderApp('athlete', '/upload');
  fireEvent.press(await screen.findByRole('button', {name: 'Record'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Open Settings'}));
  expect(openSettings).toHaveBeenCalled();
});

test('a clip that fails to compress is sent as it is', async () => {
  VideoCompressor.compress.mockRejectedValue(new Error('Unsupported codec'));
  const {uri} = writeCacheFile();
  expect(await compressClip({uri}, jest.fn())).toEqual({uri, sizeBytes: 3});
});

test('a stored clip is read by byte range', async () => {
  await storeClip('video-2', writeCacheFile(Uint8Array.of(10, 11, 12, 13, 14)));
  const {value} = await (await openClip('video-2')).slice(2, 4);
  expect([...value]).toEqual([12, 13]);
});

test.each([['sign-in-1', ['video-1']], ['sign-in-2', []]])('after a restart, %s finds the uploads %j', async (storageId, expectedIds) => {
  const database = openDeviceDatabase();
  await new UploadStore(database).deleteAllUploads();
  await new UploadStore(database).insertUpload(uploadRow, writeCacheFile());
  const rows = await new UploadStore(database).loadUploads(storageId);
  expect([rows.map(({videoId}) => videoId), await listStoredClipIds()]).toEqual([expectedIds, expectedIds]);
});

test('a version 1 database gains the upload queue and keeps its cache', async () => {
  const sqlite = await openDatabaseAsync();
  await sqlite.execAsync(`${MIGRATIONS[0]}; pragma user_version = 1; insert into cached_queries values ('sign-in-1', '["me"]', '{"name":"Noa"}', 1)`);
  await applyMigrations(sqlite);
  expect(await sqlite.getAllAsync('select data from cached_queries')).toEqual([{data: '{"name":"Noa"}'}]);
  expect(await sqlite.getAllAsync('select * from queued_uploads')).toEqual([]);
});
