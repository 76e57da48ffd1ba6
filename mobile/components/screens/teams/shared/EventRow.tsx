import {tzName} from '@date-fns/tz';
import {StackActions, useNavigation} from '@react-navigation/native';
import {EVENT_SIDE_LABELS, formatEventTitle, getFirstDate} from '@repside/contract/teamEvents';
import {formatCount} from '@repside/contract/text';
import {type FC, type ReactElement} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {type TeamEvent} from '@/generated/types.gen';
import {formatTimeOfDay, isInOtherTimeZone, joinDetails} from './teamText';

function renderBadge({isCancelled, isOpen, householdAnswers, side}: TeamEvent): ReactElement | undefined {
  if (isCancelled) return <Badge variant="danger" label="Cancelled" />;
  if (isOpen && householdAnswers.some(({answer}) => !answer)) return <Badge variant="waiting" label="Reply" />;
  return side ? <Badge variant={side === 'away' ? 'good' : 'neutral'} label={EVENT_SIDE_LABELS[side]} /> : undefined;
}

function describeEvent(event: TeamEvent): string {
  if (event.gameCount === 0) return joinDetails(formatTimeOfDay(event), event.locationName);
  const zoneName = isInOtherTimeZone(event) && tzName(event.timeZone, new Date(event.startAt), 'short');
  return joinDetails(event.locationName, formatCount(event.gameCount, 'game'), zoneName);
}

export const EventRow: FC<{event: TeamEvent}> = ({event}) => {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<DateTile date={getFirstDate(event)} />}
      title={formatEventTitle(event)}
      subtitle={describeEvent(event)}
      trailing={renderBadge(event)}
      onPress={() => navigation.dispatch(StackActions.push('TeamEvent', {eventId: event.id}))}
    />
  );
};
