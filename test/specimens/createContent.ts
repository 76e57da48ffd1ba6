import {addLocalDays} from '@repside/contract/time';

const PASSING_RESULTS = ['Clear', 'Cleared', 'Green Light', 'No Record', 'No records found', 'Eligible', 'Passed'];
const OTHER_RESULTS = ['Consider', 'Pending', 'Suspended', 'Canceled', 'Red Light', 'Record found', 'Under Review', 'Ineligible', 'Not eligible', 'Not cleared', 'Complete'];

const createOtherPerson = (faker) => ({given: faker.person.firstName(), family: faker.person.lastName()});

/** Each variant changes the content of a valid document, and states the status that follows. */
export const VARIANTS = {
  valid: {kinds: ['id', 'background'], expected: 'approved', change: () => ({})},
  middleName: {kinds: ['id', 'background'], expected: 'approved', change: ({given}, faker) => ({given: `${given} ${faker.person.middleName()}`})},
  completionOnly: {kinds: ['background'], expected: 'approved', change: () => ({expiry: undefined})},
  expired: {
    kinds: ['id', 'background'],
    expected: 'rejected',
    change: ({today}, faker) => ({issued: addLocalDays(today, -900), expiry: addLocalDays(today, -faker.number.int({min: 1, max: 400}))}),
  },
  oldCompletion: {kinds: ['background'], expected: 'rejected', change: ({today}) => ({issued: addLocalDays(today, -400), expiry: undefined})},
  nearName: {kinds: ['id', 'background'], expected: 'needs_review', change: ({given}) => ({given: `${given}a`})},
  otherBirthDate: {kinds: ['id'], expected: 'needs_review', change: ({birthDate}) => ({birthDate: addLocalDays(birthDate, 1)})},
  notPassing: {kinds: ['background'], expected: 'needs_review', change: (content, faker) => ({result: faker.helpers.arrayElement(OTHER_RESULTS), isPassing: false})},
  thirdParty: {
    kinds: ['background'],
    expected: 'needs_review',
    change: ({given, family}, faker) => ({...createOtherPerson(faker), requester: `${given} ${family}`, signer: `${given} ${family}`}),
  },
};

/** Returns a fictional trainer's profile, and the content of their document under `variant`. */
export function createContent(faker, variant, today) {
  const createName = () => Object.values(createOtherPerson(faker)).join(' ');
  const validContent = {
    ...createOtherPerson(faker),
    today,
    birthDate: addLocalDays(today, -faker.number.int({min: 7500, max: 20_000})),
    issued: addLocalDays(today, -faker.number.int({min: 5, max: 330})),
    expiry: addLocalDays(today, faker.number.int({min: 10, max: 1000})),
    result: faker.helpers.arrayElement(PASSING_RESULTS),
    isPassing: true,
    requester: createName(),
    signer: createName(),
  };
  const content = {...validContent, ...variant.change(validContent, faker)};
  return {
    profile: {profileName: `${validContent.given} ${validContent.family}`, birthDate: validContent.birthDate},
    content: {...content, name: `${content.given} ${content.family}`, ordered: addLocalDays(content.issued, -3)},
  };
}
