import {faker} from '@faker-js/faker/locale/en_US';
import {range} from 'es-toolkit';
import {addCard, createAccount, createManagedChild, linkGuardian, type SampleUser} from '#dev/factories/createAccount';
import {SAMPLE_ACCOUNTS} from '#dev/samples/sampleAccounts';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {type LocalStack} from '#dev/startLocalStack';
import {getOnlyRow} from '#server/db/queries';
import {createSampleTrainers} from './createSampleTrainers';
import {SAMPLE_ZIPS} from './sampleZips';

const ATHLETES_PER_ZIP = 4;
const MAX_AGE_WITH_GUARDIAN = 16;

async function createAthlete(stack: LocalStack, zip: string): Promise<SampleUser> {
  const lastName = faker.person.lastName();
  const [name, guardianName] = range(2).map(() => `${faker.person.firstName()} ${lastName}`);
  const age = faker.number.int({min: 13, max: 18});
  const athlete = await createAccount(stack, {zip, name, age});
  if (age <= MAX_AGE_WITH_GUARDIAN) await linkGuardian(stack, await createAccount(stack, {role: 'parent', zip, name: guardianName, age: age + 29}), athlete);
  return athlete;
}

export async function createSampleWorld(stack: LocalStack): Promise<SampleWorld> {
  faker.seed(2027);
  const trainers = await createSampleTrainers(stack, faker);
  const accounts = {
    trainer: getOnlyRow(trainers.filter(({username}) => username === SAMPLE_ACCOUNTS.trainer.username)),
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
  const athletes = await Promise.all(SAMPLE_ZIPS.flatMap((zip) => range(ATHLETES_PER_ZIP).map(() => createAthlete(stack, zip))));
  return {stack, faker, accounts, children, athletes, trainers};
}
