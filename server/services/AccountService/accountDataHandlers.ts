import {availabilityAccountData} from '#server/services/AvailabilityService/availabilityAccountData';
import {bookingAccountData} from '#server/services/BookingService/bookingAccountData';
import {cardAccountData} from '#server/services/CardService/cardAccountData';
import {facilityAccountData} from '#server/services/FacilityService/facilityAccountData';
import {familyAccountData} from '#server/services/FamilyService/familyAccountData';
import {payoutAccountData} from '#server/services/PayoutService/payoutAccountData';
import {reviewAccountData} from '#server/services/ReviewService/reviewAccountData';
import {teamAccountData} from '#server/services/TeamService/teamAccountData';
import {trainerAccountData} from '#server/services/TrainerService/trainerAccountData';
import {userAccountData} from '#server/services/UserService/userAccountData';
import {verificationAccountData} from '#server/services/VerificationService/verificationAccountData';
import {videoAccountData} from '#server/services/VideoService/videoAccountData';
import {type AccountDataHandler} from './AccountDataHandler';

export const accountDataHandlers: AccountDataHandler[] = [
  availabilityAccountData,
  bookingAccountData,
  cardAccountData,
  facilityAccountData,
  familyAccountData,
  payoutAccountData,
  reviewAccountData,
  teamAccountData,
  trainerAccountData,
  userAccountData,
  verificationAccountData,
  videoAccountData,
];
