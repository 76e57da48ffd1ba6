import {ADULT_AGE, CONSENT_AGE} from '@repside/contract/people';
import {type AnyColumn, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';

type UserColumns = Record<'id' | 'deletedAt' | 'birthDate' | 'timeZone', AnyColumn>;

/** The SQL form of `getAge(user, instant) >= age`. */
export const buildMinimumAgeCondition = (age: number, instant: Date | Placeholder | AnyColumn, table: UserColumns = users): SQL<boolean> =>
  sql`(${table.birthDate} <= (${instant}::timestamptz at time zone ${table.timeZone}) - make_interval(years => ${sql.raw(String(age))}))`;

/** False for deleted users and for locked children (see `isLocked`), who must appear nowhere. `table` may be an alias of `users`. */
export const buildVisibleUserCondition = (now: Date | Placeholder, table: UserColumns = users): SQL<boolean> => sql`(
  ${table.deletedAt} is null and (${buildMinimumAgeCondition(ADULT_AGE, now, table)} or coalesce(
    (select consent.status = 'verified' from consents consent where consent.child_user_id = ${table.id} and consent.status <> 'pending'),
    ${buildMinimumAgeCondition(CONSENT_AGE, now, table)}
  ))
)`;
