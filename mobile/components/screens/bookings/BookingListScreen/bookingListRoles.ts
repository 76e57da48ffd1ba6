import {type Role, ROLES} from '@repside/contract/roles';
import {difference} from 'es-toolkit';

export const BOOKINGS_TAB_ROLES: Role[] = ['athlete', 'parent', 'trainer', 'coach'];

/** These roles reach their own children's sessions from the side menu, because their tabs are for work. */
export const FAMILY_BOOKINGS_ROLES: Role[] = difference(ROLES, BOOKINGS_TAB_ROLES);
