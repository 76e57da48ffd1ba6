import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {buildDocumentContent, insertDocument} from '#dev/factories/insertDocument';
import {drawSampleDocument} from '#dev/samples/documents/drawSampleDocument';
import {resolveSpecimenPath} from '#test/specimens/specimenFiles';
import {completeOnboarding, findText, openMenuLink, signInWithCode, tapButton} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {expectVerdict, findDocumentCard, pauseReading, sendDocument} from '../support/verificationActions';

// Lubbock, where no sample trainer works.
const ZIP = '79401';

const drawFile = async (stack, trainer, options) =>
  ({name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await drawSampleDocument(buildDocumentContent(stack, trainer, options))});

async function searchZip(page) {
  await page.reload();
  await page.getByLabel('Search by ZIP code, city or state').fill(ZIP);
  await page.keyboard.press('Enter');
}

test('check 3: a trainer whose verification is pending is not listed in their ZIP', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack, {name: 'Perry Pendleton', zip: ZIP});
  await insertDocument(stack, trainer, {kind: 'id'});
  const resumeReading = pauseReading(stack);
  const [trainerPage, athletePage] = [await openApp(trainer, '/verification'), await openApp('athlete')];
  try {
    await sendDocument(trainerPage, 'Background check', await drawFile(stack, trainer, {kind: 'background'}));
    await expect(findDocumentCard(trainerPage, 'Background check')).toContainText('Pending');
    await searchZip(athletePage);
    await expect(findText(athletePage, /No trainers match/)).toBeVisible();
  } finally {
    resumeReading();
  }

  await expectVerdict(trainerPage, 'Background check', 'Approved');
  await searchZip(athletePage);
  await expect(findText(athletePage, 'Perry Pendleton')).toBeVisible();
});

test('check 12: an expired certificate is rejected with the reason "Document expired"', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'trainer', name: 'Felix Norrowby', birthDate: '1998-11-16'}), '/verification');
  await sendDocument(page, 'Background check', resolveSpecimenPath('expiredCertificate.pdf'));
  await expectVerdict(page, 'Background check', 'Rejected');
  await expect(findDocumentCard(page, 'Background check').getByText('Document expired', {exact: true})).toBeVisible();
});

test('a new trainer goes from sign-up to being found', async ({stack, openApp}) => {
  const trainer = {roleLabel: 'Trainer', name: 'Imogen Tarrant', username: 'imogen_t', birthDate: '1994-03-12', zip: ZIP, timeZone: 'America/Chicago'};
  const page = await openApp(null);
  await signInWithCode(page, stack, 'imogen@example.com');
  await completeOnboarding(page, trainer);

  await openMenuLink(page, 'Verification');
  await sendDocument(page, 'Government ID', await drawFile(stack, trainer, {kind: 'id'}), /^Choose a photo/);
  await expectVerdict(page, 'Government ID', 'Approved');
  await sendDocument(page, 'Background check', await drawFile(stack, trainer, {kind: 'background'}));
  await expectVerdict(page, 'Background check', 'Approved');

  await tapButton(page, 'Finish your profile');
  await page.getByLabel('Headline').fill('Confident shooters');
  await page.getByLabel('Bio').fill('Ten years of coaching guards.');
  for (const name of ['Female', 'Basketball', 'Shooting']) await page.getByRole('checkbox', {name, exact: true}).filter({visible: true}).click();
  await page.getByLabel('Hourly rate').fill('55');
  await tapButton(page, 'Save profile');
  await expect(findText(page, /saved|live/i)).toBeVisible();

  const athletePage = await openApp('athlete');
  await searchZip(athletePage);
  await expect(findText(athletePage, 'Imogen Tarrant')).toBeVisible();
});

test('a mislabelled file is refused at its card', async ({openApp}) => {
  const page = await openApp('trainer', '/verification');
  await sendDocument(page, 'Government ID', {name: 'licence.pdf', mimeType: 'application/pdf', buffer: Buffer.from('plain text')});
  await expect(findDocumentCard(page, 'Government ID').getByRole('alert')).toContainText('That isn’t a photo or a PDF');
});

test('an admin’s decisions reach the trainer’s open screen and the audit log', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack, {name: 'Owen Larkspear'});
  const documentId = await insertDocument(stack, trainer, {kind: 'id', flags: ['name_mismatch']});
  await insertDocument(stack, trainer, {kind: 'background', flags: ['result_not_found']});
  const trainerPage = await openApp(trainer, '/verification');
  const page = await openApp('admin', `/desk/documents/${documentId}`);
  await expect(page.getByRole('button', {name: 'Enlarge the document'})).toBeVisible();
  await tapButton(page, 'Approve');
  await tapButton(page, 'Approve document');
  await expect(findDocumentCard(trainerPage, 'Government ID')).toContainText('Approved');

  await tapButton(page, /^Documents to review/);
  await tapButton(page, /Owen Larkspear/);
  await tapButton(page, 'Reject');
  await page.getByRole('checkbox', {name: 'Too hard to read'}).click();
  await tapButton(page, 'Reject document');
  await expect(findDocumentCard(trainerPage, 'Background check')).toContainText('Too hard to read');

  const logPage = await openApp('admin', `/desk/audit?userId=${trainer.id}`);
  await expect(logPage.getByText(/^By Alex Thornbury/).nth(3)).toBeVisible();
});

test('an admin clears a report from each queue', async ({openApp}) => {
  for (const [title, label, toast] of [[/^Problem reports/, 'Refund', 'Refund on its way'], [/^Reported reviews/, 'Hide', 'Review hidden'], [/^Reported videos/, 'Remove', 'Clip removed']]) {
    const page = await openApp('admin');
    await tapButton(page, title);
    const buttons = page.getByRole('button', {name: label, exact: true});
    await buttons.first().waitFor();
    const reportCount = await buttons.count();
    await buttons.first().click();
    await tapButton(page.getByRole('dialog'), new RegExp(`^${label} `));
    await expect(findText(page, toast)).toBeVisible();
    await expect(buttons).toHaveCount(reportCount - 1);
  }
});

test('an admin finds, suspends and reinstates a trainer', async ({stack, openApp}) => {
  await createTrainer(stack, {name: 'Quentin Zabriskie', zip: ZIP});
  const [page, athletePage] = [await openApp('admin', '/desk/trainers'), await openApp('athlete')];
  await page.getByLabel('Name, username or e-mail').fill('zabr');
  await tapButton(page, /Quentin Zabriskie/);
  await tapButton(page, 'Suspend');
  await page.getByLabel('Reason').fill('Safety concern');
  await tapButton(page, 'Suspend and refund');
  await expect(findText(page, 'Trainer suspended')).toBeVisible();
  await searchZip(athletePage);
  await expect(findText(athletePage, /No trainers match/)).toBeVisible();

  await tapButton(page, 'Reinstate');
  await tapButton(page, 'Lift the suspension');
  await expect(findText(page, 'Trainer reinstated')).toBeVisible();
  await searchZip(athletePage);
  await expect(findText(athletePage, 'Quentin Zabriskie')).toBeVisible();
});
