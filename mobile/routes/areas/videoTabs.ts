import {ROLES} from '@repside/contract/roles';
import {FeedScreen} from '@/components/screens/videos/FeedScreen/FeedScreen';
import {type TabDefinition} from '../TabDefinition';

export const videoTabs: TabDefinition[] = [
  {name: 'Feed', component: FeedScreen, roles: ROLES},
];
