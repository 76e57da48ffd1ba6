import {MINUTE_MS} from '@repside/contract/time';
import {type FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {type FacilitySummary, type RosterBooking} from '@/generated/types.gen';
import {useNow} from '@/hooks/useNow';
import {formatTimeSpan} from '../formatSchedule';
import {RosterStatusBadge} from '../RosterStatusBadge';
import {SpacePicker} from './SpacePicker';

/** One roster booking, with a way to move it to another space until it ends. */
export const SessionSheet: FC<{facility: FacilitySummary; booking: RosterBooking; onClose(): void}> = ({facility, booking, onClose}) => {
  const now = useNow(MINUTE_MS);
  const isMovable = ['pending', 'confirmed'].includes(booking.status) && Date.parse(booking.endAt) > now;
  return (
    <Sheet title={`Session in ${booking.spaceName}`} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={booking.trainerName} />}
          title={booking.trainerName}
          subtitle={`With ${booking.athleteName}`}
          trailing={<RosterStatusBadge status={booking.status} />}
        />
        <ListRow
          icon="clock-outline"
          title={formatTimeSpan(booking, facility.timeZone)}
          subtitle={booking.status === 'pending' ? 'The space is held until the trainer answers' : undefined}
        />
      </RowGroup>
      {isMovable && <SpacePicker facilityId={facility.id} bookingId={booking.id} onMoved={onClose} />}
    </Sheet>
  );
};
