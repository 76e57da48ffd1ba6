import {formatMoney} from '@repside/contract/money';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';

interface TotalCardProps {
  priceCents: number;
  trainerName: string;
  isGuardianPaying: boolean;
}

export const TotalCard: FC<TotalCardProps> = ({priceCents, trainerName, isGuardianPaying}) => (
  <Card title="Total" trailing={<Typography variant="figure">{formatMoney(priceCents)}</Typography>} className="gap-5">
    <View className="flex-row gap-8">
      <Icon name="shield-check-outline" size={20} tone="good" />
      <View className="flex-1">
        <Typography>{isGuardianPaying ? 'Your parent pays' : 'You pay'} only when {trainerName} confirms.</Typography>
        <Typography variant="caption">Until then, you can withdraw for free.</Typography>
      </View>
    </View>
  </Card>
);
