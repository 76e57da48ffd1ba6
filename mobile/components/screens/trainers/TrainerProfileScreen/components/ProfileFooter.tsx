import {useNavigation} from '@react-navigation/native';
import {formatPrice} from '@repside/contract/money';
import {type FC} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {formatUpcomingTime} from '@/utils/displayTime';
import {useCanBook} from '../useCanBook';

export const ProfileFooter: FC<{trainer: TrainerProfile}> = ({trainer: {id, hourlyRateCents, nextFreeAt, timeZone}}) => {
  const navigation = useNavigation();
  const member = useMember();
  const canBook = useCanBook(id);
  return (
    <View className="flex-row items-center gap-10">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-5">
          <Typography variant="figure">{hourlyRateCents > 0 ? formatPrice(hourlyRateCents) : 'No rate'}</Typography>
          <Typography variant="caption">per hour</Typography>
        </View>
        <Typography variant="caption">{nextFreeAt ? `Next: ${formatUpcomingTime(nextFreeAt, timeZone).replace('Today', 'today')}` : 'No times for 2 weeks'}</Typography>
      </View>
      {canBook && <Button label="Book" className="w-[44%]" onPress={() => navigation.navigate('BookSession', {trainerId: id})} />}
      {member.id === id && <Button label="Edit profile" className="w-[44%]" onPress={() => navigation.navigate('TrainerEditor', undefined, {pop: true})} />}
    </View>
  );
};
