import {type RosterStatus} from '@repside/contract/facilities';

export interface RosterFilters {
  trainer?: {id: string; name: string};
  status?: RosterStatus;
}
