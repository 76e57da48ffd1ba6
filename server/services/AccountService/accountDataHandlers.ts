import {availabilityAccountData} from '#server/services/AvailabilityService/availabilityAccountData';
import {bookingAccountData} from '#server/services/BookingService/bookingAccountData';
import {cardAccountData} from '#server/services/CardService/cardAccountData';
import {payoutAccountData} from '#server/services/PayoutService/payoutAccountData';
import {reviewAccountData} from '#server/services/ReviewService/reviewAccountData';
import {teamAccountData} from '#server/services/TeamService/teamAccountData';
import {trainerAccountData} from '#server/services/TrainerService/trainerAccountData';
import {type AccountDataHandler} from './AccountDataHandler';

export const accountDataHandlers: AccountDataHandler[] = [
  availabilityAccountData,
  bookingAccountData,
  cardAccountData,
  payoutAccountData,
  reviewAccountData,
  teamAccountData,
  trainerAccountData,
];
