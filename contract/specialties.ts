import {type Sport, SPORTS} from './sports';

// These labels are stored in profiles and reviews, so renaming one needs a migration.
const SPORT_SPECIALTIES: Record<Sport, string[]> = {
  basketball: ['Shooting', 'Ball handling', 'Footwork', 'Finishing', 'Post play', 'Defense', 'Rebounding', 'Point guard play'],
  soccer: ['First touch', 'Dribbling', 'Passing', 'Finishing', 'Defending', 'Goalkeeping', 'Set pieces'],
  baseball: ['Hitting', 'Pitching', 'Catching', 'Infield', 'Outfield', 'Base running', 'Arm care'],
  softball: ['Hitting', 'Windmill pitching', 'Slap hitting', 'Catching', 'Infield', 'Outfield', 'Base running'],
  football: ['Quarterback play', 'Route running', 'Running back play', 'Line play', 'Coverage', 'Safe tackling', 'Kicking', 'Flag football'],
  volleyball: ['Serving', 'Setting', 'Attacking', 'Blocking', 'Serve receive', 'Libero play', 'Beach'],
  tennis: ['Serving', 'Groundstrokes', 'Net play', 'Footwork', 'Doubles', 'Match strategy'],
  track: ['Sprints', 'Block starts', 'Hurdles', 'Middle distance', 'Cross country', 'Jumps', 'Throws'],
  swimming: ['Freestyle', 'Backstroke', 'Breaststroke', 'Butterfly', 'Starts and turns', 'Water confidence'],
  golf: ['Full swing', 'Short game', 'Putting', 'Bunker play', 'Course strategy'],
  lacrosse: ['Stick skills', 'Shooting', 'Dodging', 'Face-offs', 'Draws', 'Defense', 'Goaltending'],
  hockey: ['Power skating', 'Stickhandling', 'Shooting', 'Face-offs', 'Defense', 'Goaltending'],
  wrestling: ['Takedowns', 'Escapes', 'Top control', 'Hand fighting', 'Greco-Roman', 'Match strategy'],
  gymnastics: ['Floor', 'Beam', 'Bars', 'Vault', 'Tumbling', 'Flexibility'],
  cheer: ['Tumbling', 'Stunting', 'Jumps', 'Motions', 'Flyer skills', 'Flexibility'],
  strength: ['Lifting technique', 'Vertical jump', 'Conditioning', 'Mobility', 'Injury prevention'],
};

const GENERAL_SPECIALTIES = ['Beginners', 'Speed', 'Tryout prep', 'Mental game', 'Recruiting prep'];

/** The specialties that a trainer of `sports` can offer. */
export const listSpecialties = (sports: readonly Sport[]): string[] =>
  [...new Set([...sports.flatMap((sport) => SPORT_SPECIALTIES[sport]), ...GENERAL_SPECIALTIES])];

export const SPECIALTIES = listSpecialties(SPORTS);
