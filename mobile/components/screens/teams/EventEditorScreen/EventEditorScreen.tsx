import {convertEventToInput, EMPTY_EVENT_INPUT, type EventInput} from '@repside/contract/inputs/teamEvents';
import {getFirstDate} from '@repside/contract/teamEvents';
import {useQuery} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import {type FC} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {useSettledData} from '@/components/screens/teams/shared/useSettledData';
import {getTeamDashboardOptions, getTeamEventOptions} from '@/generated/@tanstack/react-query.gen';
import {type TeamEvent} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {EventForm} from './components/EventForm';

const buildTournamentGameInput = (tournament: TeamEvent): EventInput => ({
  ...EMPTY_EVENT_INPUT,
  ...pick(tournament, ['uniform', 'locationName', 'locationAddress', 'timeZone']),
  kind: 'game',
  date: getFirstDate(tournament),
  tournamentId: tournament.id,
});

export const EventEditorScreen: FC<ScreenProps<'EventEditor'>> = ({navigation, route}) => {
  const {teamId, eventId, tournamentId} = route.params;
  const sourceEventId = eventId ?? tournamentId;
  const teamQuery = useQuery({...getTeamDashboardOptions({path: {id: teamId}}), enabled: !sourceEventId});
  const eventQuery = useQuery({...getTeamEventOptions({path: {id: sourceEventId ?? ''}}), enabled: sourceEventId !== undefined});
  const event = useSettledData(eventQuery)?.event;

  if (!sourceEventId) {
    if (!teamQuery.data) return <LoadingPage title="New event" query={teamQuery} />;
    const defaultValues = {...EMPTY_EVENT_INPUT, timeZone: teamQuery.data.team.timeZone};
    return <EventForm title="New event" teamId={teamId} defaultValues={defaultValues} onSaved={() => navigation.popTo('Team', {teamId, section: 'events'})} />;
  }

  const title = eventId ? 'Edit event' : 'New game';
  if (!event) return <LoadingPage title={title} query={eventQuery} />;
  return (
    <EventForm
      title={title}
      teamId={teamId}
      editedEvent={eventId ? event : undefined}
      defaultValues={eventId ? convertEventToInput(event) : buildTournamentGameInput(event)}
      onSaved={() => navigation.popTo('TeamEvent', {eventId: sourceEventId})}
    />
  );
};
