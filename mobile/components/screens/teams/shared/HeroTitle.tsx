import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Typography} from '@/components/blocks/Typography/Typography';

const LONG_TITLE_LENGTH = 28;

interface HeroTitleProps {
  title: string;
  subtitle: string;
  badge: string;
  logoUrl?: string | null;
}

export const HeroTitle: FC<HeroTitleProps> = ({title, subtitle, badge, logoUrl}) => (
  <View className="flex-row items-center gap-10">
    {logoUrl ? <Avatar name={title} url={logoUrl} size={48} /> : null}
    <View className="flex-1">
      <Typography role="heading" variant="title" tone="white" className={title.length > LONG_TITLE_LENGTH ? 'text-[21px]' : undefined}>{title}</Typography>
      <View className="flex-row items-center gap-6">
        <Typography tone="hero-muted" numberOfLines={1} className="shrink">{subtitle}</Typography>
        <Badge variant="role" label={badge} />
      </View>
    </View>
  </View>
);
