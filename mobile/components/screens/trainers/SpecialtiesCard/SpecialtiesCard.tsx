import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';

export const SpecialtiesCard: FC<{trainer: TrainerProfile}> = ({trainer}) => (
  <Card title="Specialties">
    <View className="flex-row flex-wrap gap-5">{trainer.specialties.map((name) => <Badge key={name} variant="tag" label={name} />)}</View>
    <View className="gap-2">
      <Typography variant="strong">{trainer.headline}</Typography>
      <Typography>{trainer.bio}</Typography>
    </View>
  </Card>
);
