import {eq} from 'drizzle-orm';
import {type TrainingLocationRow, trainingLocations} from '#server/db/schema/availability';
import {type ServerContext} from '#server/ServerContext';

export const listTrainingLocations = ({db}: ServerContext, trainerId: string): Promise<TrainingLocationRow[]> =>
  db.select().from(trainingLocations).where(eq(trainingLocations.trainerId, trainerId)).orderBy(trainingLocations.name);
