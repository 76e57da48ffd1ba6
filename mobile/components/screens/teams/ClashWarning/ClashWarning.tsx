import {formatEventStart, hasClockTime} from '@repside/contract/teamEvents';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {listSessionClashesOptions} from '@/generated/@tanstack/react-query.gen';
import {getDeviceTimeZone} from '@/utils/displayTime';

/** Renders nothing unless the session would overlap one of the athlete's team events. */
export const ClashWarning: FC<{athleteId: string; startAt: string; minutes: number}> = ({athleteId, startAt, minutes}) => {
  const {data: events = []} = useQuery({...listSessionClashesOptions({query: {athleteId, startAt, minutes}}), meta: {skipPersistence: true}});
  if (events.length === 0) return null;
  return (
    <Callout
      variant="waiting"
      title={events.some(hasClockTime) ? 'Clashes with a team event' : 'There’s a team event that day'}
      text={events.map((event) => `${event.teamName}: ${event.title}, ${formatEventStart(event, getDeviceTimeZone())}`).join('\n')}
    />
  );
};
