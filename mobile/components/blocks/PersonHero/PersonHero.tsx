import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '../Avatar/Avatar';
import {Badge} from '../Badge/Badge';
import {Typography} from '../Typography/Typography';

const LONG_NAME_LENGTH = 24;

/** A person's photo and name, as the `subheader` of a hero `Page`. */
export const PersonHero: FC<{name: string; avatarUrl: string | null; caption: string; badge: string}> = ({name, avatarUrl, caption, badge}) => (
  <View className="flex-row items-center gap-15 pb-8">
    <Avatar name={name} url={avatarUrl} size={84} />
    <View className="flex-1 items-start gap-4">
      <Typography role="heading" variant={name.length > LONG_NAME_LENGTH ? 'figure' : 'title'} tone="white" numberOfLines={3}>{name}</Typography>
      <Typography tone="hero-muted">{caption}</Typography>
      <Badge variant="role" label={badge} />
    </View>
  </View>
);
