import {formatPrice} from '@repside/contract/money';
import {formatSports} from '@repside/contract/sports';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerResult} from '@/generated/types.gen';

export const TrainerCard: FC<{trainer: TrainerResult; onPress(): void}> = ({trainer, onPress}) => (
  <Card onPress={onPress}>
    <View className="flex-row items-center gap-10">
      <Avatar name={trainer.name} url={trainer.avatarUrl} size={64} />
      <View className="flex-1">
        <Typography variant="heading">{trainer.name}</Typography>
        <Typography variant="caption">{formatSports(trainer.sports)} · {trainer.distanceMi.toFixed(1)} mi</Typography>
      </View>
      <View className="items-end">
        <Typography variant="figure">{formatPrice(trainer.hourlyRateCents)}</Typography>
        <Typography variant="caption">per hour</Typography>
      </View>
    </View>
    <View className="flex-row flex-wrap gap-5">{trainer.specialties.map((name) => <Badge key={name} variant="tag" label={name} />)}</View>
  </Card>
);
