import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Typography} from '@/components/blocks/Typography/Typography';

/** The title of a hero header: a logo or photo, a name and one line under it. */
export const HeroTitle: FC<{name: string; imageUrl: string | null; subtitle: string}> = ({name, imageUrl, subtitle}) => (
  <View className="flex-row items-center gap-10">
    <Avatar name={name} url={imageUrl} size={46} />
    <View className="flex-1">
      <Typography role="heading" variant="figure" tone="white" numberOfLines={2}>{name}</Typography>
      <Typography variant="caption" tone="hero-muted" numberOfLines={1}>{subtitle}</Typography>
    </View>
  </View>
);
