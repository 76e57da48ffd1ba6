import {DeskScreen} from '@/components/screens/desk/DeskScreen/DeskScreen';
import {type TabDefinition} from '../TabDefinition';

export const deskTabs: TabDefinition[] = [
  {name: 'Desk', component: DeskScreen, roles: ['admin']},
];
