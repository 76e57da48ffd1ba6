import {formatMoney} from '@repside/contract/money';
import {useMutation} from '@tanstack/react-query';
import {capitalize} from 'es-toolkit';
import {type FC} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {confirmBooking, declineBooking, withdrawBooking} from '@/generated/sdk.gen';
import {type Booking} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';

export const BookingCard: FC<{booking: Booking}> = ({booking}) => {
  const path = {id: booking.id};
  const buttons = [
    {action: 'confirm', variant: 'primary', mutation: useMutation({mutationFn: () => confirmBooking({path})})},
    {action: 'decline', variant: 'secondary', mutation: useMutation({mutationFn: () => declineBooking({path, body: {reason: null, message: ''}})})},
    {action: 'withdraw', variant: 'secondary', mutation: useMutation({mutationFn: () => withdrawBooking({path})})},
  ] as const;
  return (
    <Card title={booking.side === 'trainer' ? booking.athleteName : booking.trainerName} trailing={<Badge label={capitalize(booking.status)} />}>
      <Typography tone="muted">{formatVenueTime(booking.startAt, 'dayTime', booking.timeZone)} · {formatMoney(booking.priceCents)}</Typography>
      {buttons.filter(({action}) => booking.actions.includes(action)).map(({action, variant, mutation}) => (
        <SubmitButton
          key={action}
          variant={variant}
          label={capitalize(action)}
          isPending={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      ))}
    </Card>
  );
};
