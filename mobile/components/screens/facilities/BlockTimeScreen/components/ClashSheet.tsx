import {formatCount} from '@repside/contract/text';
import {type FC, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilityBlockOutcome, type FacilitySummary, type RosterBooking} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {SessionSheet} from '../../shared/SessionSheet/SessionSheet';

interface ClashSheetProps {
  facility: FacilitySummary;
  outcome: FacilityBlockOutcome;
  isPending: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Names the sessions that a new block would overlap. A tap on one offers to move it to another space. */
export const ClashSheet: FC<ClashSheetProps> = ({facility, outcome: {clashCount, clashes}, ...sheet}) => {
  const [selectedBooking, setSelectedBooking] = useState<RosterBooking>();
  if (selectedBooking) return <SessionSheet facility={facility} booking={selectedBooking} onClose={sheet.onClose} />;
  return (
    <ConfirmSheet
      title={`${formatCount(clashCount, 'session is', 'sessions are')} booked then`}
      text="Nothing is blocked yet. Tap a session to move it, or block anyway: booked sessions stay, and their trainers are told."
      confirmLabel="Block anyway"
      cancelLabel="Change the time"
      {...sheet}
    >
      <RowGroup>
        {clashes.map((booking) => (
          <ListRow
            key={booking.id}
            leading={<Avatar name={booking.trainerName} size={36} />}
            title={`${booking.trainerName} with ${booking.athleteName}`}
            subtitle={`${formatVenueTime(booking.startAt, 'dayTime', facility.timeZone)} · ${booking.spaceName}`}
            onPress={() => setSelectedBooking(booking)}
          />
        ))}
      </RowGroup>
      {clashCount > clashes.length && <Typography variant="caption">And {clashCount - clashes.length} more, under Bookings.</Typography>}
    </ConfirmSheet>
  );
};
