import {availabilityAccountData} from '#server/services/AvailabilityService/availabilityAccountData';
import {teamAccountData} from '#server/services/TeamService/teamAccountData';
import {type AccountDataHandler} from './AccountDataHandler';

export const accountDataHandlers: AccountDataHandler[] = [
  availabilityAccountData,
  teamAccountData,
];
