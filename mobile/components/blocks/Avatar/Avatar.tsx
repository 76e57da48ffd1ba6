import {getInitials} from '@repside/contract/people';
import {type FC} from 'react';
import {View} from 'react-native';
import {getIdentityGradient} from '@/theme/palettes';
import {Gradient} from '../Gradient/Gradient';
import {Icon} from '../Icon/Icon';
import {RemoteImage} from '../RemoteImage/RemoteImage';
import {Typography} from '../Typography/Typography';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  shape?: 'square' | 'circle';
}

export const Avatar: FC<AvatarProps> = ({name, url, size = 44, shape = 'square'}) => (
  <View
    aria-hidden
    className="items-center justify-center overflow-hidden bg-black"
    style={{width: size, height: size, borderRadius: shape === 'circle' ? size / 2 : Math.max(8, size / 6)}}
  >
    <Gradient colors={getIdentityGradient(name)} />
    {name.trim()
      ? <Typography variant="figure" tone="white" allowFontScaling={false} style={{fontSize: size * 0.4}}>{getInitials(name)}</Typography>
      : <Icon name="image-outline" size={size * 0.4} tone="white" />}
    {url ? <RemoteImage url={url} /> : null}
  </View>
);
