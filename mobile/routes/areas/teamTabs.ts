import {CoachHomeScreen} from '@/components/screens/teams/CoachHomeScreen/CoachHomeScreen';
import {TeamListScreen} from '@/components/screens/teams/TeamListScreen/TeamListScreen';
import {type TabDefinition} from '../TabDefinition';

export const teamTabs: TabDefinition[] = [
  {name: 'Home', component: CoachHomeScreen, roles: ['coach']},
  {name: 'Teams', component: TeamListScreen, roles: ['athlete', 'parent', 'coach']},
];
