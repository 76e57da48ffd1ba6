import {type Faker} from '@faker-js/faker';
import {type LocalStack} from '#dev/startLocalStack';
import {type SampleTrainer} from '#dev/factories/createTrainer';
import {type SampleUser} from '#dev/factories/createAccount';
import {type SampleAccountKey} from './sampleAccounts';

/** What every sample step receives. */
export interface SampleWorld {
  stack: LocalStack;
  /** Seeded, so that every run produces the same people. */
  faker: Faker;
  accounts: Record<SampleAccountKey, SampleUser>;
  /** The first is `accounts.trainer`. */
  trainers: SampleTrainer[];
  /** Athletes of 13 and over, in the trainers' cities. */
  athletes: SampleUser[];
  /** The children of `accounts.parent`, aged 11 and 14, who have no sign-in. */
  children: SampleUser[];
}
