import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {getAge} from '#server/rules/accountStatus';
import {listHouseholdAthletes} from '#server/services/UserService/household';

export const householdRoutes: Route[] = [
  defineRoute({
    operationId: 'listHouseholdAthletes',
    method: 'GET',
    url: '/me/athletes',
    audience: ROLES,
    response: z.array(z.object({id: z.string(), name: z.string(), age: z.number()}).meta({id: 'HouseholdAthlete'})),
    async handle({context, viewer}) {
      const athletes = await listHouseholdAthletes(context, viewer);
      return athletes.map((athlete) => ({...athlete, age: getAge(athlete, context.clock.now())}));
    },
  }),
];
