import {useNavigation} from '@react-navigation/native';
import {formatEventTitle} from '@repside/contract/teamEvents';
import {MINUTE_MS} from '@repside/contract/time';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {AnswerCounts} from '@/components/screens/teams/shared/AnswerCounts';
import {HouseholdAnswers} from '@/components/screens/teams/shared/HouseholdAnswers';
import {formatArrivalTime, formatUpcomingStart, joinDetails} from '@/components/screens/teams/shared/teamText';
import {type TeamEvent} from '@/generated/types.gen';
import {useNow} from '@/hooks/useNow';
import {formatDuration} from '@/utils/displayTime';

export const NextEventCard: FC<{event: TeamEvent; canManage: boolean}> = ({event, canManage}) => {
  const navigation = useNavigation();
  const remainingMs = Date.parse(event.startAt) - useNow(MINUTE_MS);
  const startedLabel = event.isTimeTbd ? 'today' : 'on now';
  const details = joinDetails(
    formatUpcomingStart(event),
    event.arrivalMinutes > 0 && `arrive ${formatArrivalTime(event)}`,
    event.uniform ? `wear ${event.uniform}` : event.locationName,
  );

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('TeamEvent', {eventId: event.id})}>
        <View className="flex-row items-baseline gap-10">
          <Typography variant="heading" className="flex-1">{formatEventTitle(event)}</Typography>
          <Typography variant="caption">{remainingMs > 0 ? `in ${formatDuration(remainingMs)}` : startedLabel}</Typography>
        </View>
        <Typography variant="caption">{details}</Typography>
      </Touchable>
      <AnswerCounts event={event} canRemind={canManage} />
      <HouseholdAnswers event={event} />
    </Card>
  );
};
