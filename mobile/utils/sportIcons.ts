import {type Sport, SPORT_LABELS, SPORTS} from '@repside/contract/sports';
import {type IconName} from '@/components/blocks/Icon/Icon';

export const SPORT_ICONS: Record<Sport, IconName> = {
  basketball: 'basketball',
  soccer: 'soccer',
  baseball: 'baseball',
  softball: 'baseball-bat',
  football: 'football',
  volleyball: 'volleyball',
  tennis: 'tennis',
  track: 'run-fast',
  swimming: 'swim',
  golf: 'golf',
  lacrosse: 'racquetball',
  hockey: 'hockey-sticks',
  wrestling: 'kabaddi',
  gymnastics: 'gymnastics',
  cheer: 'bullhorn-variant',
  strength: 'dumbbell',
};

export const SPORT_OPTIONS = SPORTS.map((sport) => ({value: sport, label: SPORT_LABELS[sport], icon: SPORT_ICONS[sport]}));
