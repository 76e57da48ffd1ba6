export interface ScheduledItem {
  id: string;
  kind: string;
  title: string;
  teamName: string | null;
  startAt: Date;
  endAt: Date;
  isTimeTbd: boolean;
  isCancelled: boolean;
  tournamentId: string | null;
  people: {id: string}[];
}

/** `isSamePerson` is false when two members of one household have overlapping items. */
export interface Clash {
  id: string;
  label: string;
  isSamePerson: boolean;
}

const occupiesTime = (item: ScheduledItem): boolean => !item.isCancelled && !item.isTimeTbd;

function findClash(item: ScheduledItem, other: ScheduledItem): Clash | undefined {
  const overlaps = item.startAt.getTime() < other.endAt.getTime() && other.startAt.getTime() < item.endAt.getTime();
  if (!overlaps || item.id === other.id || !occupiesTime(item) || !occupiesTime(other)) return undefined;
  if (item.tournamentId === other.id || other.tournamentId === item.id) return undefined;
  const isSamePerson = item.people.some((person) => other.people.some(({id}) => id === person.id));
  // A tournament spans whole days, so it would overlap everything that a sibling does.
  if (!isSamePerson && (item.kind === 'tournament' || other.kind === 'tournament')) return undefined;
  return {id: other.id, label: other.teamName ? `${other.teamName}: ${other.title}` : other.title, isSamePerson};
}

export const listClashes = (item: ScheduledItem, items: ScheduledItem[]): Clash[] =>
  items.map((other) => findClash(item, other)).filter((clash) => clash !== undefined);
