import {tapButton} from './actions';
import {expect} from './fixtures';

const READING_TIMEOUT_MS = 90_000;

export const findDocumentCard = (page, title) => page.getByRole('group', {name: title});

/** Waits until the document of the card with `title` has been read and shows `status`. */
export const expectVerdict = (page, title, status) =>
  expect(findDocumentCard(page, title).getByText(status, {exact: true})).toBeVisible({timeout: READING_TIMEOUT_MS});

/** On the Verification screen, sends `file` (a path, or `{name, mimeType, buffer}`) from the card with `title`. */
export async function sendDocument(page, title, file, sourceLabel = /^Choose a file/) {
  await tapButton(findDocumentCard(page, title), /^(Add|Replace|Renew)/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page.getByRole('dialog'), sourceLabel)]);
  await chooser.setFiles(file);
}

/** Keeps uploaded documents pending until the returned function is called. The server cannot stop before that. */
export function pauseReading({context: {files}}) {
  const {recognizeText} = files;
  let resumeReading;
  const resumed = new Promise((resolve) => {
    resumeReading = resolve;
  });
  files.recognizeText = (page, pass) => resumed.then(() => recognizeText(page, pass));
  return resumeReading;
}
