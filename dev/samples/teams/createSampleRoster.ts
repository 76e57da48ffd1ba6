import {subDays} from 'date-fns/subDays';
import {range} from 'es-toolkit';
import {createAccount, createManagedChild, type SampleUser} from '#dev/factories/createAccount';
import {addTeamPlayer, type SampleTeam} from '#dev/factories/createTeam';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {type TeamMemberRow} from '#server/db/schema/teams';

interface RosterOptions {
  /** Listed first, before the generated players. */
  knownAthletes: SampleUser[];
  playerCount: number;
  age: number;
  positions: string[];
}

const JERSEY_NUMBERS = ['23', '11', '00', '0', '3', '5', '7', '12', '14', '21', '30', '32'];

export async function createSampleFamily({stack, faker}: SampleWorld, age: number): Promise<{guardian: SampleUser; child: SampleUser}> {
  const lastName = faker.person.lastName();
  const childName = `${faker.person.firstName()} ${lastName}`;
  const guardianFirstName = faker.person.firstName();
  const username = `${guardianFirstName}_${lastName}`.toLowerCase().replace(/\W/g, '').slice(0, 20);
  const guardian = await createAccount(stack, {role: 'parent', name: `${guardianFirstName} ${lastName}`, username, age: 42});
  return {guardian, child: await createManagedChild(stack, guardian, childName, age)};
}

export async function createSampleRoster(world: SampleWorld, team: SampleTeam, options: RosterOptions): Promise<TeamMemberRow[]> {
  const {knownAthletes, playerCount, age, positions} = options;
  const families = await Promise.all(range(playerCount - knownAthletes.length).map((index) => createSampleFamily(world, age - (index % 2))));
  return Promise.all([...knownAthletes, ...families.map(({child}) => child)].map((athlete, index) => addTeamPlayer(world.stack, team, athlete, {
    jerseyNumber: JERSEY_NUMBERS[index],
    position: positions[index % positions.length],
    contactPhone: `(512) 555-01${10 + index}`,
    joinedAt: subDays(world.stack.clock.now(), 20 + index),
  })));
}
