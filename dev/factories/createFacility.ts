import {type FacilityInput, type SpaceInput} from '@repside/contract/inputs/facilities';
import {addLocalDays, getLocalDate, type LocalDate} from '@repside/contract/time';
import {and, eq} from 'drizzle-orm';
import {range, uniq} from 'es-toolkit';
import {type LocalStack} from '#dev/startLocalStack';
import {getOnlyRow} from '#server/db/queries';
import {trainingLocations} from '#server/db/schema/availability';
import {facilityHours, type FacilityRow, facilitySpaces, type SpaceRow} from '#server/db/schema/facilities';
import {type OpeningWindow} from '#server/rules/facilitySchedule';
import {createFacility} from '#server/services/FacilityService/facilityDetails';
import {activateLink} from '#server/services/FacilityService/linkChanges';
import {createAccount, type SampleUser} from './createAccount';
import {type SampleTrainer} from './createTrainer';

export type SampleFacility = FacilityRow & {owner: SampleUser; spaces: SpaceRow[]; windows: OpeningWindow[]};

export interface FacilityOptions extends Partial<Omit<FacilityInput, 'sports'>> {
  owner?: SampleUser;
  spaces?: SpaceInput[];
  windows?: OpeningWindow[];
  /** The first date on which the hours and spaces count. Defaults to a year ago. */
  openedDate?: LocalDate;
}

const DEFAULT_DETAILS = {name: 'Lakeline Courts', street: '40 Sample Ave', zip: '78702', description: '', logoImageId: null};
const DEFAULT_SPACES: SpaceInput[] = [{name: 'Court 1', sports: ['basketball']}, {name: 'Court 2', sports: ['basketball']}];

export const buildDailyWindows = (startHour: number, endHour: number, weekdays: number[] = range(7)): OpeningWindow[] =>
  weekdays.map((weekday) => ({weekday, startMinute: startHour * 60, endMinute: endHour * 60}));

/** Creates a facility that can take bookings. Defaults to a new owner and two basketball courts in Austin, open from 08:00 to 20:00 every day. */
export async function createOpenFacility(stack: LocalStack, options: FacilityOptions = {}): Promise<SampleFacility> {
  const {db, clock} = stack.context;
  const {
    owner = await createAccount(stack, {role: 'facility'}),
    spaces = DEFAULT_SPACES,
    windows = buildDailyWindows(8, 20),
    openedDate = addLocalDays(getLocalDate(clock.now(), 'UTC'), -365),
    ...details
  } = options;
  const facility = await createFacility(stack.context, owner.id, {...DEFAULT_DETAILS, ...details, sports: uniq(spaces.flatMap(({sports}) => sports))});
  await db.insert(facilityHours).values({facilityId: facility.id, effectiveDate: openedDate, windows});
  const spaceRows = await db.insert(facilitySpaces).values(spaces.map((space) => ({...space, facilityId: facility.id, addedDate: openedDate}))).returning();
  return {...facility, owner, windows, spaces: spaceRows};
}

/** Links `trainer` to `facility`, and returns a copy of the trainer whose `location` is the facility. */
export async function linkTrainer({context}: LocalStack, facility: FacilityRow, trainer: SampleTrainer): Promise<SampleTrainer> {
  await activateLink(context, facility, trainer);
  const locations = await context.db.select().from(trainingLocations)
    .where(and(eq(trainingLocations.facilityId, facility.id), eq(trainingLocations.trainerId, trainer.id)));
  return {...trainer, location: getOnlyRow(locations)};
}
