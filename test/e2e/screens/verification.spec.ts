import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertDocument} from '#dev/factories/insertDocument';
import {resolveSpecimenPath} from '#test/specimens/specimenFiles';
import {findText, tapButton, tapTab} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {expectVerdict, findDocumentCard, pauseReading, sendDocument} from '../support/verificationActions';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';

test('a new trainer’s documents', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'trainer', name: 'Felix Norrowby', birthDate: '1998-11-16'}), '/verification');
  await findText(page, 'Get verified').waitFor();
  await captureScreen(page, 'verification-empty');
  await tapButton(page, 'Add your ID');
  await captureScreen(page, 'verification-add-sheet');
  await tapButton(page.getByRole('dialog'), 'Close');

  const resumeReading = pauseReading(stack);
  try {
    await sendDocument(page, 'Government ID', resolveSpecimenPath('blurredLicence.jpg'));
    await expect(findDocumentCard(page, 'Government ID')).toContainText('Pending');
    const uploadRoute = new Promise((resolve) => void page.route('**/verification/docs', resolve));
    await sendDocument(page, 'Background check', resolveSpecimenPath('expiredCertificate.pdf'));
    await captureScreen(page, 'verification-pending');
    await (await uploadRoute).continue();
  } finally {
    resumeReading();
  }
  await expectVerdict(page, 'Government ID', 'Needs review');
  await expectVerdict(page, 'Background check', 'Rejected');
  await page.reload();
  await findText(page, 'Action needed').waitFor();
  await captureScreen(page, 'verification-rejected');
});

test('a verified trainer’s documents', async ({stack, openApp}) => {
  const page = await openApp('trainer', '/verification');
  await findText(page, 'You’re verified').waitFor();
  await captureScreen(page, 'verification-approved');
  await tapButton(findDocumentCard(page, 'Government ID'), 'View');
  await captureScreen(page, 'verification-viewer');

  const trainer = await createTrainer(stack);
  await insertDocument(stack, trainer, {kind: 'id'});
  await insertDocument(stack, trainer, {kind: 'background', expiry: addLocalDays(getLocalDate(stack.clock.now(), 'UTC'), 12)});
  const renewalPage = await openApp(trainer, '/verification');
  await findText(renewalPage, 'Expires soon').waitFor();
  await captureScreen(renewalPage, 'verification-renewal');
});

test('the desk’s queues', async ({openApp}) => {
  const page = await openApp('admin');
  await findText(page, 'Next up').waitFor();
  await captureScreen(page, 'desk-home');
  const links = {documents: /^Documents to review/, approvals: /^Automatic/, problems: /^Problem/, reviews: /^Reported reviews/, audit: 'Audit log'};
  for (const [name, label] of Object.entries(links)) {
    await tapButton(page, label);
    await captureScreen(page, `desk-${name}`);
    await tapButton(page, 'Back');
  }
  await tapButton(page, /^Reported videos/);
  await captureScreen(page, 'desk-videos');
  await page.getByRole('button', {name: 'Remove'}).first().click();
  await captureScreen(page, 'desk-decision-sheet');
});

test('a document case', async ({openApp}) => {
  const page = await openApp('admin');
  await tapButton(page, 'Review this document');
  await captureScreen(page, 'desk-case');
  for (const label of ['Approve', 'Reject']) {
    await tapButton(page, label);
    await captureScreen(page, `desk-${label.toLowerCase()}-sheet`);
    await tapButton(page.getByRole('dialog'), 'Close');
  }
});

test('the desk’s trainers', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack, {name: LONG_NAME, username: 'maximiliana_feathers'});
  await insertDocument(stack, trainer, {kind: 'id'});
  await insertDocument(stack, trainer, {kind: 'background', result: 'Consider', flags: ['result_not_passing', 'earlier_concern']});
  const page = await openApp('admin', '/desk/trainers');
  await tapTab(page, 'Suspended');
  await captureScreen(page, 'desk-trainers-empty');
  await tapTab(page, 'All');
  await page.getByLabel('Name, username or e-mail').fill('ma');
  await captureScreen(page, 'desk-trainers');
  await page.getByLabel('Name, username or e-mail').fill('maximiliana');
  await tapButton(page, new RegExp(LONG_NAME));
  await captureScreen(page, 'desk-trainer-long-name');
  await tapButton(page, 'Suspend');
  await captureScreen(page, 'desk-suspend-sheet');
  await tapButton(page.getByRole('dialog'), 'Close');
  await tapButton(page, /^Background check/);
  await captureScreen(page, 'desk-case-long-name');
});

test('a suspended trainer', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack, {name: 'Quentin Zabriskie'});
  await insertDocument(stack, trainer, {kind: 'id'});
  await insertDocument(stack, trainer, {kind: 'background', flags: ['marked_invalid']});
  const page = await openApp('admin', `/desk/trainers/${trainer.id}`);
  await tapButton(page, 'Suspend');
  await page.getByLabel('Reason').fill('False documents');
  await tapButton(page, 'Suspend and refund');
  await tapButton(page, 'Reinstate');
  await captureScreen(page, 'desk-reinstate-sheet');
  const trainerPage = await openApp(trainer, '/verification');
  await findText(trainerPage, 'Account suspended').waitFor();
  await captureScreen(trainerPage, 'verification-suspended');
});
