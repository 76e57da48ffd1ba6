import {type Sport} from '@repside/contract/sports';
import {type FC} from 'react';
import {View} from 'react-native';
import {getIdentityGradient} from '@/theme/palettes';
import {SPORT_ICONS} from '@/utils/sportIcons';
import {Gradient} from '../Gradient/Gradient';
import {Icon} from '../Icon/Icon';
import {RemoteImage} from '../RemoteImage/RemoteImage';

/** Covers its parent with a video's poster. The sport's icon shows while there is none, or until it loads. */
export const VideoPoster: FC<{sport: Sport; url: string | null; iconSize?: number}> = ({sport, url, iconSize = 32}) => (
  <View aria-hidden className="absolute bottom-0 left-0 right-0 top-0 items-center justify-center bg-black">
    <Gradient colors={getIdentityGradient(sport)} />
    <Icon name={SPORT_ICONS[sport]} size={iconSize} tone="hero-muted" />
    {url ? <RemoteImage url={url} /> : null}
  </View>
);
