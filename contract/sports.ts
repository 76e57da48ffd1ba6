export const SPORT_LABELS = {
  basketball: 'Basketball',
  soccer: 'Soccer',
  baseball: 'Baseball',
  softball: 'Softball',
  football: 'Football',
  volleyball: 'Volleyball',
  tennis: 'Tennis',
  track: 'Track',
  swimming: 'Swimming',
  golf: 'Golf',
  lacrosse: 'Lacrosse',
  hockey: 'Hockey',
  wrestling: 'Wrestling',
  gymnastics: 'Gymnastics',
  cheer: 'Cheer',
  strength: 'Strength',
} as const;

export type Sport = keyof typeof SPORT_LABELS;
export const SPORTS = Object.keys(SPORT_LABELS) as Sport[];

export const formatSports = (sports: readonly Sport[]): string => sports.map((sport) => SPORT_LABELS[sport]).join(', ');
