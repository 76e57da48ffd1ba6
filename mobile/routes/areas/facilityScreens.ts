import {ROLES} from '@repside/contract/roles';
import {FacilityAvailabilityScreen} from '@/components/screens/facilities/FacilityAvailabilityScreen/FacilityAvailabilityScreen';
import {FacilityRevenueScreen} from '@/components/screens/facilities/FacilityRevenueScreen/FacilityRevenueScreen';
import {BlockTimeScreen} from '@/components/screens/facilities/BlockTimeScreen/BlockTimeScreen';
import {FacilityDetailsScreen, NewFacilityScreen} from '@/components/screens/facilities/FacilityDetailsScreen/FacilityDetailsScreen';
import {FacilityPageScreen} from '@/components/screens/facilities/FacilityPageScreen/FacilityPageScreen';
import {FacilitySetupScreen} from '@/components/screens/facilities/FacilitySetupScreen/FacilitySetupScreen';
import {FacilityTrainerScreen} from '@/components/screens/facilities/FacilityTrainerScreen/FacilityTrainerScreen';
import {FacilityTrainersScreen} from '@/components/screens/facilities/FacilityTrainersScreen/FacilityTrainersScreen';
import {OpeningHoursScreen} from '@/components/screens/facilities/OpeningHoursScreen/OpeningHoursScreen';
import {RosterScreen} from '@/components/screens/facilities/RosterScreen/RosterScreen';
import {SpaceListScreen} from '@/components/screens/facilities/SpaceListScreen/SpaceListScreen';
import {TrainerFacilitiesScreen} from '@/components/screens/facilities/TrainerFacilitiesScreen/TrainerFacilitiesScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    FacilityPage: {facilityId: string};
    TrainerFacilities: undefined;
    NewFacility: undefined;
    FacilitySetup: {facilityId: string};
    FacilityDetails: {facilityId: string};
    FacilityHours: {facilityId: string};
    FacilitySpaces: {facilityId: string};
    FacilityAvailability: {facilityId: string};
    FacilityRevenue: {facilityId: string};
    BlockTime: {facilityId: string; date?: string};
    FacilityRoster: {facilityId: string; date?: string};
    FacilityTrainers: {facilityId: string};
    FacilityTrainer: {facilityId: string; trainerId: string};
  }
}

const OWNERS = ['facility'] as const;

export const facilityScreens = [
  defineScreen({name: 'FacilityPage', component: FacilityPageScreen, path: 'facilities/:facilityId', audience: ROLES}),
  defineScreen({
    name: 'TrainerFacilities',
    component: TrainerFacilitiesScreen,
    path: 'my-facilities',
    audience: ['trainer'],
    menu: {label: 'Facilities', icon: 'stadium-outline'},
  }),
  defineScreen({name: 'NewFacility', component: NewFacilityScreen, path: 'new-facility', audience: OWNERS, menu: {label: 'Add a facility', icon: 'plus'}}),
  defineScreen({name: 'FacilitySetup', component: FacilitySetupScreen, path: 'facilities/:facilityId/setup', audience: OWNERS}),
  defineScreen({name: 'FacilityDetails', component: FacilityDetailsScreen, path: 'facilities/:facilityId/details', audience: OWNERS}),
  defineScreen({name: 'FacilityHours', component: OpeningHoursScreen, path: 'facilities/:facilityId/hours', audience: OWNERS}),
  defineScreen({name: 'FacilitySpaces', component: SpaceListScreen, path: 'facilities/:facilityId/spaces', audience: OWNERS}),
  defineScreen({name: 'FacilityAvailability', component: FacilityAvailabilityScreen, path: 'facilities/:facilityId/availability', audience: OWNERS}),
  defineScreen({name: 'FacilityRevenue', component: FacilityRevenueScreen, path: 'facilities/:facilityId/revenue', audience: OWNERS}),
  defineScreen({name: 'BlockTime', component: BlockTimeScreen, path: 'facilities/:facilityId/blocks/new', audience: OWNERS}),
  defineScreen({name: 'FacilityRoster', component: RosterScreen, path: 'facilities/:facilityId/roster', audience: OWNERS}),
  defineScreen({name: 'FacilityTrainers', component: FacilityTrainersScreen, path: 'facilities/:facilityId/trainers', audience: OWNERS}),
  defineScreen({name: 'FacilityTrainer', component: FacilityTrainerScreen, path: 'facilities/:facilityId/trainers/:trainerId', audience: OWNERS}),
];
