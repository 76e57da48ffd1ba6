import {type Role} from '@repside/contract/roles';
import {type IconName} from '@/components/blocks/Icon/Icon';

export interface RoleOption {
  role: Role;
  icon: IconName;
  title: string;
  text: string;
}

export const ROLE_OPTIONS: RoleOption[] = [
  {role: 'athlete', icon: 'run-fast', title: 'Athlete', text: 'Find a trainer, join your team and post highlights'},
  {role: 'parent', icon: 'human-male-female-child', title: 'Parent or guardian', text: 'Book, pay and keep up with your children'},
  {role: 'trainer', icon: 'whistle-outline', title: 'Trainer', text: 'Get verified, fill your week and get paid'},
  {role: 'coach', icon: 'clipboard-text-outline', title: 'Coach', text: 'Run travel and AAU teams, from roster to game day'},
  {role: 'facility', icon: 'stadium-outline', title: 'Facility owner', text: 'See who is where, and how business is going'},
];
