import {ROSTER_STATUS_LABELS} from '@repside/contract/facilities';
import {addLocalDays, getLocalDate, getWeekday, type LocalDate, MINUTE_MS} from '@repside/contract/time';
import {type FC, useState} from 'react';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipCarousel} from '@/components/blocks/ChipCarousel/ChipCarousel';
import {type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {type FacilitySummary} from '@/generated/types.gen';
import {useNow} from '@/hooks/useNow';
import {CaptionedTitle} from '@/components/blocks/CaptionedTitle/CaptionedTitle';
import {FacilitySwitcher} from '../../shared/FacilitySwitcher';
import {type GridGrouping} from '../../shared/RosterGrid/buildGridLayout';
import {SessionList} from '../../shared/SessionList';
import {type RosterFilters} from '../types/RosterFilters';
import {DayView} from './DayView';
import {ExportSheet} from './ExportSheet';
import {RosterFilterSheet} from './RosterFilterSheet';
import {WeekNavigator} from './WeekNavigator';

interface RosterPageProps {
  facility: FacilitySummary;
  /** Defaults to today. */
  initialDate?: LocalDate;
  canSwitchFacility?: boolean;
}

const VIEW_OPTIONS = [{value: 'space', label: 'By space'}, {value: 'trainer', label: 'By trainer'}, {value: 'week', label: 'Week'}] as const;

const getMonday = (date: LocalDate): LocalDate => addLocalDays(date, -((getWeekday(date) + 6) % 7));

export const RosterPage: FC<RosterPageProps> = ({facility, initialDate, canSwitchFacility}) => {
  const today = getLocalDate(new Date(useNow(MINUTE_MS)), facility.timeZone);
  const [chosenDate, setDate] = useState(initialDate);
  const [view, setView] = useState<GridGrouping | 'week'>('space');
  const [filters, setFilters] = useState<RosterFilters>({});
  const [openSheet, setOpenSheet] = useState<'filters' | 'export'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const date = chosenDate ?? today;
  const {trainer, status} = filters;
  const isFiltered = Boolean(trainer ?? status);
  const weekFilter = {startDate: getMonday(date), endDate: addLocalDays(getMonday(date), 6), trainerId: trainer?.id, status};
  const empty: EmptyStateProps = isFiltered
    ? {icon: 'filter-off-outline', title: 'No bookings', text: 'None match these filters.', action: {label: 'Clear filters', onPress: () => setFilters({})}}
    : {icon: 'calendar-blank-outline', title: 'No bookings', text: 'Sessions that families book with your trainers here appear as they happen.'};
  const header = (
    <>
      <SegmentedTabs options={VIEW_OPTIONS} value={view} onChange={setView} />
      <WeekNavigator monday={weekFilter.startDate} date={date} today={today} showsDays={view !== 'week'} onChange={setDate} />
      {isFiltered && (
        <ChipCarousel>
          {trainer && <Chip icon="close" label={trainer.name} isSelected onPress={() => setFilters({status})} />}
          {status && <Chip icon="close" label={ROSTER_STATUS_LABELS[status]} isSelected onPress={() => setFilters({trainer})} />}
        </ChipCarousel>
      )}
    </>
  );
  return (
    <Page
      title={<CaptionedTitle title="Bookings" caption={facility.name} />}
      actions={(
        <>
          {canSwitchFacility && <FacilitySwitcher tone="ink" />}
          <IconButton icon="tune-variant" label="Filters" tone={isFiltered ? 'link' : 'ink'} onPress={() => setOpenSheet('filters')} />
          <IconButton icon="tray-arrow-down" label="Export" onPress={() => setOpenSheet('export')} />
        </>
      )}
    >
      {view === 'week'
        ? <SessionList facility={facility} filter={weekFilter} header={header} empty={empty} />
        : <ScrollArea isRefreshable>{header}<DayView facility={facility} date={date} grouping={view} filters={filters} empty={empty} /></ScrollArea>}
      {openSheet === 'filters' && <RosterFilterSheet facilityId={facility.id} filters={filters} onChange={setFilters} onClose={closeSheet} />}
      {openSheet === 'export' && <ExportSheet facilityId={facility.id} filter={weekFilter} onClose={closeSheet} />}
    </Page>
  );
};
