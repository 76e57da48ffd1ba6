import {type MetricDayCount} from '@repside/contract/facilities';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type FC, type ReactNode} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {getFacilityMetricsOptions} from '@/generated/@tanstack/react-query.gen';
import {type FacilityMetrics} from '@/generated/types.gen';
import {describeBookings, describeCancellations, describeRevenue, describeUtilisation, hasSessions} from '../../shared/describeMetrics';
import {MetricTiles} from '../../shared/MetricTiles';
import {SettledQueryView} from '../../shared/SettledQueryView';
import {TrendChart} from '../../shared/TrendChart';
import {HeatMapCard} from './HeatMapCard';
import {SpaceUsageCard} from './SpaceUsageCard';

export const FacilityMetricsView: FC<{facilityId: string; dayCount: MetricDayCount; onOpenSetup(): void}> = ({facilityId, dayCount, onOpenSetup}) => {
  const query = useQuery({...getFacilityMetricsOptions({path: {id: facilityId}, query: {dayCount}}), placeholderData: keepPreviousData});
  const renderMetrics = ({trend, spaces, heatMap}: FacilityMetrics): ReactNode => {
    if (!hasSessions(trend)) {
      return (
        <EmptyState
          icon="chart-bar"
          title={`No sessions in the last ${trend.days.length} days`}
          text="Bookings, revenue and utilisation appear on the day of the first session. Families need your hours, a space and a linked trainer to book."
          action={{label: 'Check your set-up', onPress: onOpenSetup}}
        />
      );
    }
    const metrics = [describeBookings(trend), describeRevenue(trend), describeUtilisation(trend), describeCancellations(trend)];
    return (
      <>
        <MetricTiles dayCount={trend.days.length} metrics={metrics} />
        <TrendChart days={trend.days} />
        {trend.current.openMinutes > 0 && <HeatMapCard heatMap={heatMap} />}
        {spaces.length > 0 && <SpaceUsageCard spaces={spaces} />}
      </>
    );
  };
  return <SettledQueryView query={query}>{renderMetrics}</SettledQueryView>;
};
