import {localDateSchema} from '@repside/contract/inputs/fields';
import {type FC} from 'react';
import {type ScreenProps} from '@/routes/defineScreen';
import {FacilityGate} from '../shared/FacilityGate';
import {RosterPage} from './components/RosterPage';

export const RosterTabScreen: FC = () => <FacilityGate title="Bookings">{(facility) => <RosterPage facility={facility} canSwitchFacility />}</FacilityGate>;

export const RosterScreen: FC<ScreenProps<'FacilityRoster'>> = ({route: {params}}) => (
  <FacilityGate title="Bookings" facilityId={params.facilityId}>
    {(facility) => <RosterPage key={params.date} facility={facility} initialDate={localDateSchema.safeParse(params.date).data} />}
  </FacilityGate>
);
