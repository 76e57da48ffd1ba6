export function convertEventToInput(event: TeamEvent): EventInput {
  const {startAt, endAt, timeZone} = event;
  return {
    ...EMPTY_EVENT_INPUT,
    ...pick(event, ['kind', 'title', 'opponent', 'side', 'uniform', 'locationName', 'locationAddress', 'notes', 'isTimeTbd', 'arrivalMinutes', 'tournamentId']),
    ...(hasClockTime(event) && {startTime: getClockTime(startAt, timeZone), endTime: getClockTime(endAt, timeZone)}),
    timeZone,
    date: getFirstDate(event),
    lastDate: event.kind === 'tournament' ? getLastDate(event) : '',
  };
}

export const buildTournamentGameInput = (tournament: TeamEvent): EventInput => ({
  ...EMPTY_EVENT_INPUT,
  ...pick(tournament, ['uniform', 'locationName', 'locationAddress', 'timeZone']),
  kind: 'game',
  date: getFirstDate(tournament),
  tournamentId: tournament.id,
});
