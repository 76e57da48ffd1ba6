import {type BlockInput, type SpaceInput} from '@repside/contract/inputs/facilities';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {buildDailyWindows, createOpenFacility, linkTrainer, type SampleFacility} from '#dev/factories/createFacility';
import {type SampleTrainer} from '#dev/factories/createTrainer';
import {insertRosterSessions} from '#dev/samples/facilities/insertRosterSessions';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {getOnlyRow} from '#server/db/queries';
import {addBlock} from '#server/services/FacilityService/facilityBlocks';
import {inviteTrainer, requestLink} from '#server/services/FacilityService/linkActions';

const FIELDHOUSE_TRAINERS = [
  'Maya Ellison', 'Andre Voss', 'Theo Marsh', 'Miles Abernathy', 'Wes Tolliver', 'Noah Brandvold', 'Brooke Hallenbeck', 'Colt Brannigan',
];
const ANNEX_TRAINERS = ['Imani Okafor', 'Lucia Barragán'];

const getTrainer = ({trainers}: SampleWorld, name: string): SampleTrainer => getOnlyRow(trainers.filter((trainer) => trainer.name === name));

const linkTrainers = (world: SampleWorld, facility: SampleFacility, names: string[]): Promise<SampleTrainer[]> =>
  Promise.all(names.map((name) => linkTrainer(world.stack, facility, getTrainer(world, name))));

const buildSpaces = (kind: string, count: number, sports: SpaceInput['sports']): SpaceInput[] =>
  range(count).map((index) => ({name: `${kind} ${index + 1}`, sports}));

async function addUpcomingBlocks({stack}: SampleWorld, facility: SampleFacility): Promise<void> {
  const addBlockInDays = (dayOffset: number, block: Pick<BlockInput, 'spaceId' | 'reason'> & Partial<BlockInput>): Promise<unknown> => {
    const date = addLocalDays(getLocalDate(stack.clock.now(), facility.timeZone), dayOffset);
    return addBlock(stack.context, facility, {startDate: date, endDate: date, startMinute: 0, endMinute: 1440, weekCount: 1, acceptedClashCount: 0, ...block});
  };
  const getSpaceId = (name: string): string => getOnlyRow(facility.spaces.filter((space) => space.name === name)).id;
  await addBlockInDays(0, {spaceId: getSpaceId('Cage 3'), reason: 'New netting', startMinute: 18 * 60});
  await addBlockInDays(4, {spaceId: getSpaceId('Court 2'), reason: 'Youth league', weekCount: 4});
  await addBlockInDays(23, {spaceId: null, reason: 'Floor refinishing'});
}

/** Gives the sample owner a busy fieldhouse and a small annex, with one request to answer and one invitation sent. */
export async function seedBookingsAtFacilities(world: SampleWorld): Promise<void> {
  const {stack, accounts: {facility: owner, trainer}} = world;
  const fieldhouse = await createOpenFacility(stack, {
    owner,
    name: 'Eastside Fieldhouse',
    street: '2210 Pecan Mill Rd',
    description: 'Two hardwood courts and three turf cages under one roof. Park by the east door. Parents are welcome to watch from the mezzanine.',
    spaces: [...buildSpaces('Court', 2, ['basketball']), ...buildSpaces('Cage', 3, ['baseball', 'softball'])],
    windows: [...buildDailyWindows(15, 21, [1, 2, 3, 4, 5]), ...buildDailyWindows(9, 17, [6]), ...buildDailyWindows(12, 17, [0])],
  });
  const annex = await createOpenFacility(stack, {
    owner,
    name: 'Mueller Volleyball Annex',
    street: '48 Hangar Ln',
    zip: '78723',
    spaces: buildSpaces('Court', 1, ['volleyball']),
    windows: buildDailyWindows(16, 20),
  });

  await addUpcomingBlocks(world, fieldhouse);
  await insertRosterSessions(world, annex, await linkTrainers(world, annex, ANNEX_TRAINERS), 60);
  await insertRosterSessions(world, fieldhouse, await linkTrainers(world, fieldhouse, FIELDHOUSE_TRAINERS), 180);
  await requestLink(stack.context, getTrainer(world, 'Lena Ortiz'), fieldhouse.id);
  await inviteTrainer(stack.context, owner.id, annex.id, trainer.username ?? trainer.email);
}
