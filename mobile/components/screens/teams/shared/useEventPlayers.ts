import {type AnswerFilter} from '@repside/contract/teamEvents';
import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {listTeamEventPlayersInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type TeamEventPlayer} from '@/generated/types.gen';
import {CURSOR_PAGING, listPageItems} from '@/utils/cursorPaging';

export type EventPlayersQuery = UseInfiniteQueryResult<TeamEventPlayer[], unknown>;

export const useEventPlayers = (eventId: string, answer: AnswerFilter): EventPlayersQuery =>
  useInfiniteQuery({...listTeamEventPlayersInfiniteOptions({path: {id: eventId}, query: {answer}}), ...CURSOR_PAGING, select: listPageItems});
