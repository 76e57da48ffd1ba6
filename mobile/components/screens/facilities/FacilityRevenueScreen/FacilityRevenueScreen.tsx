import {useNavigation} from '@react-navigation/native';
import {DEFAULT_METRIC_DAY_COUNT} from '@repside/contract/facilities';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type FC, type ReactNode, useState} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {getFacilityMetricsOptions, getFacilityTrainersOptions} from '@/generated/@tanstack/react-query.gen';
import {type FacilityMetrics, type FacilitySummary} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {describeBookings, describeRevenue, hasSessions} from '../shared/describeMetrics';
import {FacilityGate} from '../shared/FacilityGate';
import {CaptionedTitle} from '@/components/blocks/CaptionedTitle/CaptionedTitle';
import {MetricTiles} from '../shared/MetricTiles';
import {PeriodChips} from '../shared/PeriodChips';
import {SettledQueryView} from '../shared/SettledQueryView';
import {BY_REVENUE, RankingCard} from '../shared/TrainersView/RankingCard';
import {TrendChart} from '../shared/TrendChart';

const PAYOUT_NOTE = 'Sessions are paid out to their trainers, so a facility has no payouts.';

const RevenuePage: FC<{facility: FacilitySummary}> = ({facility}) => {
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState(DEFAULT_METRIC_DAY_COUNT);
  const request = {path: {id: facility.id}, query: {dayCount}};
  const metricsQuery = useQuery({...getFacilityMetricsOptions(request), placeholderData: keepPreviousData});
  const trainersQuery = useQuery({...getFacilityTrainersOptions(request), placeholderData: keepPreviousData});

  const renderRevenue = ({trend}: FacilityMetrics): ReactNode => {
    if (!hasSessions(trend)) {
      return (
        <EmptyState
          icon="cash-multiple"
          title={`No revenue in ${trend.days.length} days`}
          text={`What families pay for sessions here will appear on this page. ${PAYOUT_NOTE}`}
          action={{label: 'See your trainers', onPress: () => navigation.navigate('FacilityTrainers', {facilityId: facility.id})}}
        />
      );
    }
    return (
      <>
        <MetricTiles dayCount={trend.days.length} metrics={[describeRevenue(trend), describeBookings(trend)]} />
        <Callout text={PAYOUT_NOTE} />
        <TrendChart days={trend.days} initialSeries="revenueCents" />
        <SettledQueryView query={trainersQuery}>
          {({trainers}) => trainers.length > 0 && <RankingCard facilityId={facility.id} trainers={trainers} dayCount={dayCount} initialRanking={BY_REVENUE} />}
        </SettledQueryView>
      </>
    );
  };

  return (
    <Page title={<CaptionedTitle title="Revenue" caption={facility.name} />}>
      <ScrollArea isRefreshable>
        <PeriodChips value={dayCount} onChange={setDayCount} />
        <SettledQueryView query={metricsQuery}>{renderRevenue}</SettledQueryView>
      </ScrollArea>
    </Page>
  );
};

export const FacilityRevenueScreen: FC<ScreenProps<'FacilityRevenue'>> = ({route}) => (
  <FacilityGate title="Revenue" facilityId={route.params.facilityId}>{(facility) => <RevenuePage facility={facility} />}</FacilityGate>
);
