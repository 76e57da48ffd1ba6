import {FacilityMetricsScreen} from '@/components/screens/facilities/FacilityMetricsScreen/FacilityMetricsScreen';
import {OwnerHomeScreen} from '@/components/screens/facilities/OwnerHomeScreen/OwnerHomeScreen';
import {RosterTabScreen} from '@/components/screens/facilities/RosterScreen/RosterScreen';
import {type TabDefinition} from '../TabDefinition';

export const facilityTabs: TabDefinition[] = [
  {name: 'Home', component: OwnerHomeScreen, roles: ['facility']},
  {name: 'Facility', component: FacilityMetricsScreen, roles: ['facility']},
  {name: 'Bookings', component: RosterTabScreen, roles: ['facility']},
];
