import {type FC} from 'react';
import {View} from 'react-native';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type SavedCard} from '@/generated/types.gen';
import {getIdentityGradient} from '@/theme/palettes';

export const CardThumbnail: FC<{card: SavedCard}> = ({card: {brand, last4}}) => (
  <View aria-hidden className="h-42 w-64 justify-between overflow-hidden rounded-sm bg-black px-6 pb-2 pt-8">
    <Gradient colors={getIdentityGradient(brand + last4)} />
    <View className="h-9 w-12 rounded-[2px] bg-star" />
    <Typography variant="figure" tone="white" allowFontScaling={false} className="text-right text-[13px]">{last4}</Typography>
  </View>
);
