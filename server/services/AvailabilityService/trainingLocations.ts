import {type TrainingLocationInput} from '@repside/contract/inputs/availability';
import {and, eq, isNull, type SQL, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {type TrainingLocationRow, trainingLocations} from '#server/db/schema/availability';
import {RequestError, requireRecord} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {lockAvailability} from './lockAvailability';

const MAX_OWN_LOCATIONS = 10;

const getListStatement = cacheStatement((db) => db.select().from(trainingLocations)
  .where(eq(trainingLocations.trainerId, sql.placeholder('trainerId')))
  .orderBy(trainingLocations.name, trainingLocations.id)
  .prepare('list_training_locations'));

export const listTrainingLocations = ({db}: ServerContext, trainerId: string): Promise<TrainingLocationRow[]> => getListStatement(db).execute({trainerId});

/** A row that stands for a facility belongs to the facility link, so the trainer cannot edit it here. */
const buildOwnLocationCondition = (trainerId: string): SQL | undefined => and(eq(trainingLocations.trainerId, trainerId), isNull(trainingLocations.facilityId));

export function addTrainingLocation(context: ServerContext, trainerId: string, input: TrainingLocationInput): Promise<TrainingLocationRow> {
  return runTransaction(context, async (transaction) => {
    await lockAvailability(transaction, trainerId);
    if (await transaction.db.$count(trainingLocations, buildOwnLocationCondition(trainerId)) >= MAX_OWN_LOCATIONS) {
      throw new RequestError('conflict', `You can list up to ${MAX_OWN_LOCATIONS} places. Remove one first.`);
    }
    return getOnlyRow(await transaction.db.insert(trainingLocations).values({...input, trainerId}).returning());
  });
}

export async function updateTrainingLocation({db}: ServerContext, trainerId: string, id: string, input: TrainingLocationInput): Promise<TrainingLocationRow> {
  const [location] = await db.update(trainingLocations).set(input).where(and(eq(trainingLocations.id, id), buildOwnLocationCondition(trainerId))).returning();
  return requireRecord(location, 'place');
}

export async function removeTrainingLocation({db}: ServerContext, trainerId: string, id: string): Promise<void> {
  const [location] = await db.delete(trainingLocations).where(and(eq(trainingLocations.id, id), buildOwnLocationCondition(trainerId))).returning();
  requireRecord(location, 'place');
}
