import {availabilityAccountData} from '#server/services/AvailabilityService/availabilityAccountData';
import {reviewAccountData} from '#server/services/ReviewService/reviewAccountData';
import {teamAccountData} from '#server/services/TeamService/teamAccountData';
import {trainerAccountData} from '#server/services/TrainerService/trainerAccountData';
import {type AccountDataHandler} from './AccountDataHandler';

export const accountDataHandlers: AccountDataHandler[] = [
  availabilityAccountData,
  reviewAccountData,
  teamAccountData,
  trainerAccountData,
];
