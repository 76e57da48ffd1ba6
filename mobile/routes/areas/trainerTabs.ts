import {DiscoverScreen} from '@/components/screens/trainers/DiscoverScreen/DiscoverScreen';
import {type TabDefinition} from '../TabDefinition';

export const trainerTabs: TabDefinition[] = [
  {name: 'Discover', component: DiscoverScreen, roles: ['athlete', 'parent', 'admin']},
];
