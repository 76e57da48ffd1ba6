import {useNavigation} from '@react-navigation/native';
import {type Sport, SPORT_LABELS} from '@repside/contract/sports';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {CountdownCard} from '@/components/blocks/CountdownCard/CountdownCard';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerHomeSession} from '@/generated/types.gen';
import {formatDayName, formatLocation} from '@/utils/bookingText';
import {formatVenueTime} from '@/utils/displayTime';

export const NextSessionCard: FC<{session: TrainerHomeSession | null; sport: Sport | null; timeZone: string}> = ({session, sport, timeZone}) => {
  const navigation = useNavigation();
  const label = sport ? `Next ${SPORT_LABELS[sport].toLowerCase()} session` : 'Next session';
  if (!session) {
    return (
      <Card className="gap-0">
        <Typography variant="caption">{label}</Typography>
        <Typography variant="heading">Nothing booked yet</Typography>
        <Typography variant="caption">New requests appear here for you to answer.</Typography>
      </Card>
    );
  }
  const nonBreakingTime = formatVenueTime(session.startAt, 'time', timeZone).replace(/ /g, '\u00a0');
  return (
    <CountdownCard
      label={`${label} · ${formatDayName(session.startAt, timeZone)}`}
      title={`${session.athleteName} · ${nonBreakingTime}`}
      subtitle={formatLocation(session)}
      startAt={session.startAt}
      onPress={() => navigation.navigate('BookingDetail', {bookingId: session.id})}
    />
  );
};
