import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {createTrainer} from '#dev/factories/createTrainer';
import {type DocumentOptions, insertDocument} from '#dev/factories/insertDocument';
import {type SampleWorld} from '#dev/samples/SampleWorld';

const APPLICANTS: {name: string; username: string; documents: DocumentOptions[]}[] = [
  {
    name: 'Kate Winterbourne',
    username: 'katew',
    documents: [{kind: 'id', name: 'Katherine Winterbourne', flags: ['name_mismatch'], ageHours: 21}, {kind: 'background', ageHours: 20}],
  },
  {
    name: 'Devon Ashcombe',
    username: 'devon_a',
    documents: [{kind: 'id', ageHours: 6}, {kind: 'background', result: 'Consider', flags: ['result_not_passing'], ageHours: 5}],
  },
  {name: 'Luis Carrowmore', username: 'luis_c', documents: [{kind: 'id', birthDate: '1991-04-17', flags: ['birth_date_mismatch'], ageHours: 2}]},
];

/** Gives every listed trainer approved documents, oldest first, and adds applicants whose documents wait at the desk. */
export async function seedVerification({stack, faker, trainers}: SampleWorld): Promise<void> {
  for (const [index, trainer] of trainers.entries()) {
    const ageHours = (trainers.length - index) * 3 * 24;
    const expiry = addLocalDays(getLocalDate(stack.clock.now(), trainer.timeZone), faker.number.int({min: 400, max: 2000}));
    await insertDocument(stack, trainer, {kind: 'id', expiry, ageHours});
    await insertDocument(stack, trainer, {kind: 'background', ageHours});
  }
  for (const {documents, ...account} of APPLICANTS) {
    const trainer = await createTrainer(stack, account);
    for (const options of documents) await insertDocument(stack, trainer, options);
  }
}
