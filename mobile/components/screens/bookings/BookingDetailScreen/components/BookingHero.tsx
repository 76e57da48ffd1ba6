import {formatInstant} from '@repside/contract/formatTime';
import {SPORT_LABELS} from '@repside/contract/sports';
import {compact} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type BookingDetail} from '@/generated/types.gen';
import {getStatusBadge} from '@/utils/bookingText';
import {formatVenueTime} from '@/utils/displayTime';

export const BookingHero: FC<{booking: BookingDetail}> = ({booking}) => {
  const {startAt, endAt, timeZone, sport} = booking;
  const timeRange = `${formatInstant(startAt, 'time', timeZone)} – ${formatVenueTime(endAt, 'time', timeZone)}`;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-10">
        <Typography role="heading" variant="title" tone="white" className="text-[32px]">{formatInstant(startAt, 'day', timeZone)}</Typography>
        <Badge {...getStatusBadge(booking)} className="px-10 py-4" />
      </View>
      <Typography tone="hero-muted">{compact([timeRange, sport && SPORT_LABELS[sport]]).join(' · ')}</Typography>
    </View>
  );
};
