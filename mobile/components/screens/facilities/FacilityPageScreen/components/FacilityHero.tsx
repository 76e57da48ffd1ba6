import {formatSports} from '@repside/contract/sports';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilityPage} from '@/generated/types.gen';

export const FacilityHero: FC<{facility: FacilityPage}> = ({facility: {name, logoUrl, sports, spaces, trainers}}) => (
  <View className="flex-row items-center gap-12 pb-5">
    <Avatar name={name} url={logoUrl} size={84} />
    <View className="flex-1">
      <Typography role="heading" variant="title" tone="white" numberOfLines={3}>{name}</Typography>
      <Typography tone="hero-muted" numberOfLines={2}>{formatSports(sports)}</Typography>
      <Typography variant="strong" tone="white" className="pt-3">{formatCount(spaces.length, 'space')} · {formatCount(trainers.length, 'trainer')}</Typography>
    </View>
  </View>
);
