import {type TrainingLocationRow} from '#server/db/schema/availability';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listTrainingLocations} from '#server/services/AvailabilityService/trainingLocations';
import {getListedTrainer, type Trainer} from '#server/services/TrainerService/listedTrainers';
import {type AthleteSession, listAthleteSessions} from './athleteSessions';
import {type BookingAthlete, listBookingAthletes} from './bookingAthletes';

interface BookingForm {
  trainer: Trainer;
  athletes: BookingAthlete[];
  locations: TrainingLocationRow[];
  /** The sessions of `athletes` with other trainers. Those with `trainer` are already missing from the trainer's slots. */
  otherSessions: AthleteSession[];
}

export async function getBookingForm(context: ServerContext, viewer: Viewer, trainerId: string): Promise<BookingForm> {
  const [trainer, athletes, locations] = await Promise.all([
    getListedTrainer(context, trainerId),
    listBookingAthletes(context, viewer),
    listTrainingLocations(context, trainerId),
  ]);
  const otherSessions = await listAthleteSessions(context, athletes.map(({id}) => id), {ignoreTrainerId: trainer.id});
  return {trainer, athletes, locations, otherSessions};
}
