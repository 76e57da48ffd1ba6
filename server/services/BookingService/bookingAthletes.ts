import {CONSENT_AGE} from '@repside/contract/people';
import {getAge, isMinor} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {type HouseholdAthlete, listGuardianIds, listHouseholdAthletes} from '#server/services/UserService/household';

/** An athlete whom the viewer can book for, and how. */
export interface BookingAthlete {
  id: string;
  name: string;
  age: number;
  /** The viewer may pay with their own card. */
  canPay: boolean;
  canAskGuardian: boolean;
  /** The session may be held at an address other than the trainer's listed places. */
  canUseAddress: boolean;
}

/** Such an athlete trains only at listed places, and never receives free text from a trainer. */
export const isMinorWithoutGuardian = async (context: ServerContext, athlete: Omit<HouseholdAthlete, 'name'>): Promise<boolean> =>
  isMinor(athlete, context.clock.now()) && (await listGuardianIds(context, athlete.id)).length === 0;

export async function listBookingAthletes(context: ServerContext, viewer: Viewer): Promise<BookingAthlete[]> {
  const now = context.clock.now();
  const athletes = await listHouseholdAthletes(context, viewer);
  const hasGuardian = viewer.role === 'athlete' && (await listGuardianIds(context, viewer.id)).length > 0;
  return athletes.map((athlete) => {
    const age = getAge(athlete, now);
    const permissions = athlete.id === viewer.id
      ? {canPay: age >= CONSENT_AGE, canAskGuardian: hasGuardian, canUseAddress: !isMinor(athlete, now) || (hasGuardian && age >= CONSENT_AGE)}
      : {canPay: true, canAskGuardian: false, canUseAddress: true};
    return {id: athlete.id, name: athlete.name, age, ...permissions};
  });
}
