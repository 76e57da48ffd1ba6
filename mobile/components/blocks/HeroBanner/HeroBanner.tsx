import {type FC} from 'react';
import {View} from 'react-native';
import {HERO_GRADIENT} from '@/theme/palettes';
import {Gradient} from '../Gradient/Gradient';
import {Icon, type IconName} from '../Icon/Icon';
import {Typography} from '../Typography/Typography';

/** A screen's headline, as a card on the brand gradient. */
export const HeroBanner: FC<{icon: IconName; title: string; text: string}> = ({icon, title, text}) => (
  <View className="gap-5 overflow-hidden rounded-md bg-black p-20">
    <Gradient colors={HERO_GRADIENT} />
    <View className="mb-10 h-48 w-48 items-center justify-center rounded-md bg-accent"><Icon name={icon} size={28} tone="white" /></View>
    <Typography role="heading" variant="title" tone="white" className="text-[32px]">{title}</Typography>
    <Typography tone="hero-muted">{text}</Typography>
  </View>
);
