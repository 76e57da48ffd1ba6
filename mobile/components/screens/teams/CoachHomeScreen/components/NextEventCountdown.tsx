import {useNavigation} from '@react-navigation/native';
import {formatEventTitle, hasClockTime} from '@repside/contract/teamEvents';
import {DAY_MS} from '@repside/contract/time';
import {minBy} from 'es-toolkit';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {CountdownCard} from '@/components/blocks/CountdownCard/CountdownCard';
import {Typography} from '@/components/blocks/Typography/Typography';
import {formatUpcomingStart, joinDetails} from '@/components/screens/teams/shared/teamText';
import {type TeamEvent, type TeamListItem} from '@/generated/types.gen';

/** `startAt` is the midnight at which the event's first day begins. */
function formatRemainingDays({startAt}: TeamEvent): string {
  const dayCount = Math.ceil((Date.parse(startAt) - Date.now()) / DAY_MS);
  return dayCount > 0 ? `${dayCount} d` : 'Today';
}

export const NextEventCountdown: FC<{items: TeamListItem[]}> = ({items}) => {
  const navigation = useNavigation();
  const events = items.flatMap(({team, nextEvent}) => (nextEvent ? [{...nextEvent, teamName: team.name}] : []));
  // An undecided time is stored as midnight, and must not displace a timed event on the same day.
  const event = minBy(events, ({isTimeTbd, startAt, endAt}) => Date.parse(isTimeTbd ? endAt : startAt));
  if (!event) {
    return <Card title="Nothing scheduled"><Typography tone="muted">Add a practice, game or tournament, and the countdown starts here.</Typography></Card>;
  }
  return (
    <CountdownCard
      label={`Next · ${event.teamName}`}
      title={formatEventTitle(event)}
      subtitle={joinDetails(formatUpcomingStart(event), event.locationName)}
      startAt={event.startAt}
      figure={hasClockTime(event) ? undefined : formatRemainingDays(event)}
      onPress={() => navigation.navigate('TeamEvent', {eventId: event.id})}
    />
  );
};
