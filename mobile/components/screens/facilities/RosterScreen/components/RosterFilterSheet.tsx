import {METRIC_DAY_COUNTS, ROSTER_STATUS_LABELS, ROSTER_STATUSES} from '@repside/contract/facilities';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {getFacilityTrainersOptions} from '@/generated/@tanstack/react-query.gen';
import {type RosterFilters} from '../types/RosterFilters';

interface RosterFilterSheetProps {
  facilityId: string;
  filters: RosterFilters;
  onChange(filters: RosterFilters): void;
  onClose(): void;
}

const ANY_OPTION = {value: undefined, label: 'Any'};
const STATUS_OPTIONS = [ANY_OPTION, ...ROSTER_STATUSES.map((status) => ({value: status, label: ROSTER_STATUS_LABELS[status]}))];

export const RosterFilterSheet: FC<RosterFilterSheetProps> = ({facilityId, filters, onChange, onClose}) => {
  // The longest period also lists trainers who unlinked recently.
  const query = useQuery(getFacilityTrainersOptions({path: {id: facilityId}, query: {dayCount: Math.max(...METRIC_DAY_COUNTS)}}));
  return (
    <Sheet title="Filters" onClose={onClose}>
      <ChipField label="Status" options={STATUS_OPTIONS} value={filters.status} onChange={(status) => onChange({...filters, status})} />
      <QueryView query={query} skeletonRowCount={1}>
        {({trainers}) => (
          <ChipField
            label="Trainer"
            options={[ANY_OPTION, ...trainers.map(({id, name}) => ({value: id, label: name}))]}
            value={filters.trainer?.id}
            onChange={(trainerId) => onChange({...filters, trainer: trainers.find(({id}) => id === trainerId)})}
          />
        )}
      </QueryView>
      <Button label="Show bookings" onPress={onClose} />
    </Sheet>
  );
};
