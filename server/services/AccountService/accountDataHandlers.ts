import {availabilityAccountData} from '#server/services/AvailabilityService/availabilityAccountData';
import {type AccountDataHandler} from './AccountDataHandler';

export const accountDataHandlers: AccountDataHandler[] = [
  availabilityAccountData,
];
