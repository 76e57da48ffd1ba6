import {MAX_LEAD_DAYS} from '@repside/contract/availability';
import {DEFAULT_METRIC_DAY_COUNT} from '@repside/contract/facilities';
import {getFirstName} from '@repside/contract/people';
import {formatSports} from '@repside/contract/sports';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {Page} from '@/components/blocks/Page/Page';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {getFacilityTrainerMetricsOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {describeBookings, describeHours, describeRevenue} from '../shared/describeMetrics';
import {HeroTitle} from '../shared/HeroTitle';
import {MetricTiles} from '../shared/MetricTiles';
import {PeriodChips} from '../shared/PeriodChips';
import {SessionList} from '../shared/SessionList';
import {SettledQueryView} from '../shared/SettledQueryView';
import {TrendChart} from '../shared/TrendChart';
import {TrainerLinkCard} from './components/TrainerLinkCard';

const SECTION_OPTIONS = [{value: 'upcoming', label: 'From today'}, {value: 'past', label: 'Past'}] as const;
const HISTORY_DAYS = 365;

export const FacilityTrainerScreen: FC<ScreenProps<'FacilityTrainer'>> = ({route: {params: {facilityId, trainerId}}}) => {
  const [dayCount, setDayCount] = useState(DEFAULT_METRIC_DAY_COUNT);
  const [section, setSection] = useState<'upcoming' | 'past'>('upcoming');
  const query = useQuery({...getFacilityTrainerMetricsOptions({path: {id: facilityId, trainerId}, query: {dayCount}}), placeholderData: keepPreviousData});
  if (!query.data || isAccessDenied(query.error)) return <LoadingPage title="Trainer" query={query} />;

  const {facility, trainer} = query.data;
  const today = getLocalDate(new Date(), facility.timeZone);
  const filters = {
    upcoming: {trainerId, startDate: today, endDate: addLocalDays(today, MAX_LEAD_DAYS)},
    past: {trainerId, startDate: addLocalDays(today, -HISTORY_DAYS), endDate: addLocalDays(today, -1), order: 'descending'},
  } as const;
  const header = (
    <>
      <PeriodChips value={dayCount} onChange={setDayCount} />
      <SettledQueryView query={query}>
        {({trend}) => (
          <>
            <MetricTiles dayCount={trend.days.length} metrics={[describeBookings(trend), describeHours(trend), describeRevenue(trend)]} />
            <TrendChart days={trend.days} plotHeight={80} />
          </>
        )}
      </SettledQueryView>
      <TrainerLinkCard {...query.data} />
      <SegmentedTabs options={SECTION_OPTIONS} value={section} onChange={setSection} />
    </>
  );
  return (
    <Page isHero title={<HeroTitle name={trainer.name} imageUrl={trainer.avatarUrl} subtitle={formatSports(trainer.sports)} />}>
      <SessionList
        facility={facility}
        filter={filters[section]}
        header={header}
        empty={{icon: 'calendar-blank-outline', title: 'No bookings', text: `Only ${getFirstName(trainer.name)}’s sessions at ${facility.name} appear here.`}}
      />
    </Page>
  );
};
