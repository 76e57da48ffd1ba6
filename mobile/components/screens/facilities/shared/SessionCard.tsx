import {MINUTE_MS} from '@repside/contract/time';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type RosterBooking} from '@/generated/types.gen';
import {getIdentityGradient} from '@/theme/palettes';
import {formatVenueTime} from '@/utils/displayTime';
import {RosterStatusBadge} from './RosterStatusBadge';

interface SessionCardProps {
  booking: RosterBooking;
  timeZone: string;
  /** False in a list of one trainer's sessions. */
  showsTrainer?: boolean;
  onPress(): void;
}

export const SessionCard: FC<SessionCardProps> = ({booking, timeZone, showsTrainer = true, onPress}) => (
  <Card onPress={onPress} className="flex-row items-center py-10">
    <View className="min-w-68">
      <Typography variant="figure" className="text-[19px]">{formatVenueTime(booking.startAt, 'time', timeZone)}</Typography>
      <Typography variant="caption">{(Date.parse(booking.endAt) - Date.parse(booking.startAt)) / MINUTE_MS} min</Typography>
    </View>
    <View className="w-4 self-stretch rounded-full" style={{backgroundColor: getIdentityGradient(booking.trainerName)[0]}} />
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-4">
      <View className="min-w-125 flex-1">
        <Typography variant="strong">{showsTrainer ? booking.trainerName : booking.athleteName}</Typography>
        <Typography variant="caption">{showsTrainer ? `${booking.athleteName} · ${booking.spaceName}` : booking.spaceName}</Typography>
      </View>
      <RosterStatusBadge status={booking.status} />
    </View>
  </Card>
);
