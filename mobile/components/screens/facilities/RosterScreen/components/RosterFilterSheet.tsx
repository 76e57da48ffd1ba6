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
