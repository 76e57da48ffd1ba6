import {FAMILY_ROLES} from '@repside/contract/trainers';
import {DiscoverScreen} from '@/components/screens/trainers/DiscoverScreen/DiscoverScreen';
import {FavouritesScreen} from '@/components/screens/trainers/FavouritesScreen/FavouritesScreen';
import {type TabDefinition} from '../TabDefinition';

export const trainerTabs: TabDefinition[] = [
  {name: 'Discover', component: DiscoverScreen, roles: [...FAMILY_ROLES, 'admin']},
  {name: 'Favourites', component: FavouritesScreen, roles: FAMILY_ROLES},
];
