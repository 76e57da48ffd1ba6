import {formatLocalDate} from '@repside/contract/formatTime';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TeamPlayerRecord} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';

export const PlayerSummary: FC<{player: TeamPlayerRecord}> = ({player}) => {
  const {birthDate, expiresAt, presentCount, absentCount} = player;
  const recordedCount = presentCount + absentCount;
  return (
    <Card className="flex-row items-center gap-12">
      <Avatar name={player.name} url={player.avatarUrl} size={64} shape="circle" />
      <View className="flex-1 gap-2">
        <Typography role="heading" aria-level={2} variant="figure">{player.name}</Typography>
        {birthDate && <Typography variant="caption">Age {player.age} · born {formatLocalDate(birthDate, 'date')}</Typography>}
        <View className="flex-row flex-wrap gap-5">
          {player.status === 'waiting' && <Badge variant="waiting" label="New" />}
          {expiresAt && <Badge variant="waiting" label={`Place held until ${formatVenueTime(expiresAt, 'monthDay')}`} />}
          {player.isOverAge && <Badge variant="danger" label="Older than the age group" />}
          {recordedCount > 0 && <Badge variant="good" label={`Attended ${presentCount} of ${recordedCount}`} />}
        </View>
      </View>
    </Card>
  );
};
