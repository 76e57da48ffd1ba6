import {faker} from '@faker-js/faker/locale/en_US';
import {range} from 'es-toolkit';
import {addCard, createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {SAMPLE_ACCOUNTS} from '#dev/samples/sampleAccounts';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {type LocalStack} from '#dev/startLocalStack';
import {createSampleTrainers} from './createSampleTrainers';
import {SAMPLE_ZIPS} from './sampleZips';

const ATHLETES_PER_ZIP = 4;

export async function createSampleWorld(stack: LocalStack): Promise<SampleWorld> {
  faker.seed(2027);
  const trainer = await createTrainer(stack, {...SAMPLE_ACCOUNTS.trainer, profile: {sports: ['basketball', 'volleyball']}});
  const accounts = {
    trainer,
    athlete: await createAccount(stack, SAMPLE_ACCOUNTS.athlete),
    parent: await createAccount(stack, SAMPLE_ACCOUNTS.parent),
    coach: await createAccount(stack, SAMPLE_ACCOUNTS.coach),
    facility: await createAccount(stack, SAMPLE_ACCOUNTS.facility),
    admin: await createAccount(stack, SAMPLE_ACCOUNTS.admin),
  };
  await addCard(stack, accounts.athlete);
  await addCard(stack, accounts.parent);
  const children = [
    await createManagedChild(stack, accounts.parent, 'Riley Kessler', 11),
    await createManagedChild(stack, accounts.parent, 'Sam Kessler', 14),
  ];
  const athletes = await Promise.all(SAMPLE_ZIPS.flatMap((zip) => range(ATHLETES_PER_ZIP).map(() =>
    createAccount(stack, {zip, name: `${faker.person.firstName()} ${faker.person.lastName()}`, age: faker.number.int({min: 13, max: 18})}))));
  return {stack, faker, accounts, children, athletes, trainers: [trainer, ...await createSampleTrainers(stack, faker)]};
}
