import {sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';

export interface TrainerFigures {
  /** Completed bookings. */
  sessionCount: number;
  /** Athletes with two or more completed bookings. */
  repeatClientCount: number;
  /** The median time from a request to the trainer's answer. Null below `MIN_ANSWER_COUNT` answers. */
  replyMinutes: number | null;
}

const MIN_ANSWER_COUNT = sql.raw('3');
const RECENT_ANSWER_COUNT = sql.raw('30');

/** Selects the `TrainerFigures` of the trainer in `users`. */
export const trainerFiguresColumn = sql<TrainerFigures>`(
  select json_build_object(
    'sessionCount', coalesce(sum(session_count), 0),
    'repeatClientCount', coalesce(sum(repeat_client_count), 0),
    'replyMinutes', (
      select ceil(percentile_cont(0.5) within group (order by reply_minutes)) from (
        select greatest(0, date_part('epoch', answered_at - coalesce(requested_at, created_at)) / 60) as reply_minutes from bookings
        where trainer_id = ${users.id} and answered_at is not null order by start_at desc limit ${RECENT_ANSWER_COUNT}
      ) answers
      having count(*) >= ${MIN_ANSWER_COUNT}
    )
  )
  from trainer_session_totals where trainer_id = ${users.id}
)`;
