import {CONSENT_AGE} from '@repside/contract/people';
import {type AnyColumn, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';

type UserColumns = Record<'id' | 'deletedAt' | 'birthDate' | 'timeZone', AnyColumn>;

/** False for deleted users and for children under 13 without verified consent, who must appear nowhere. `table` may be an alias of `users`. */
export const buildVisibleUserCondition = (now: Date | Placeholder, table: UserColumns = users): SQL<boolean> => sql`(
  ${table.deletedAt} is null and (
    ${table.birthDate} <= (${now}::timestamptz at time zone ${table.timeZone}) - make_interval(years => ${sql.raw(String(CONSENT_AGE))})
    or (select consent.status from consents consent where consent.child_user_id = ${table.id}) is not distinct from 'verified'
  )
)`;
