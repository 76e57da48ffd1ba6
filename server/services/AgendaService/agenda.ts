import {addMinutes} from 'date-fns/addMinutes';
import {max as getLatest} from 'date-fns/max';
import {buildPage, type Page} from '#server/rules/paging';
import {type Clash, listClashes} from '#server/rules/teams/agendaClashes';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {requireHouseholdAthlete} from '#server/services/UserService/household';
import {type AgendaItem, listAgendaItems, listTeamEventItems} from './agendaItems';

const PAGE_SIZE = 20;

interface ProposedSession {
  athleteId: string;
  startAt: Date;
  minutes: number;
}

/** Loads the page's items and every item that can overlap one of them, doubling `limit` until the rows reach past the page's last end. */
async function loadPage(context: ServerContext, viewer: Viewer, cursor: [Date, string], limit: number): Promise<Page<AgendaItem & {clashes: Clash[]}>> {
  const [cursorStart, cursorId] = cursor;
  const items = await listAgendaItems(context, viewer, {from: getLatest([cursorStart, context.clock.now()]), to: 'infinity', limit});
  const itemsAfterCursor = items.filter(({startAt, id}) => startAt > cursorStart || (startAt.getTime() === cursorStart.getTime() && id > cursorId));
  const page = buildPage(itemsAfterCursor, PAGE_SIZE, ({startAt, id}) => [startAt.toISOString(), id]);

  const lastStart = items[limit - 1]?.startAt;
  if (lastStart && (!page.nextCursor || page.items.some(({endAt}) => endAt > lastStart))) return loadPage(context, viewer, cursor, limit * 2);
  return {...page, items: page.items.map((item) => ({...item, clashes: listClashes(item, items)}))};
}

export const listAgendaPage = (context: ServerContext, viewer: Viewer, cursor?: [Date, string]): Promise<Page<AgendaItem & {clashes: Clash[]}>> =>
  loadPage(context, viewer, cursor ?? [new Date(0), ''], PAGE_SIZE + 5);

/** The athlete's team events that overlap a session they are about to book, including those whose time is undecided. */
export async function listSessionClashes(context: ServerContext, viewer: Viewer, {athleteId, startAt, minutes}: ProposedSession): Promise<AgendaItem[]> {
  const athlete = await requireHouseholdAthlete(context, viewer, athleteId);
  const items = await listTeamEventItems(context, viewer, {from: startAt, to: addMinutes(startAt, minutes), limit: PAGE_SIZE});
  return items.filter(({isCancelled, people}) => !isCancelled && people.some(({id}) => id === athlete.id));
}
