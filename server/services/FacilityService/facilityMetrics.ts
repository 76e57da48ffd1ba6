import {getLocalDate} from '@repside/contract/time';
import {requireRecord} from '#server/RequestError';
import {createOpenMinuteCounter, listOpenRanges} from '#server/rules/facilityCapacity';
import {
  buildFacilityTrend, buildHeatMap, buildMetricPeriod, calculateRatio, type FacilityFigures, type MetricPeriod, type Trend,
} from '#server/rules/facilityMetrics';
import {type ServerContext} from '#server/ServerContext';
import {type KeyTotals, listDailyTotals, loadSpaceTotals} from './facilityTotals';
import {type BlockRange, buildBlockRange, type FacilityWithCalendar, findOwnedFacility, type Space} from './ownedFacilities';

export interface SpaceUsage {
  id: string;
  name: string;
  bookedMinutes: number;
  openMinutes: number;
  utilisation: number | null;
  previousUtilisation: number | null;
}

export interface FacilityMetrics {
  trend: Trend<FacilityFigures>;
  spaces: SpaceUsage[];
  heatMap: (number | null)[][];
}

/** Covers a period of `dayCount` days and the one before it, in any time zone. */
export const buildMetricBlockRange = (now: Date, dayCount: number): BlockRange => buildBlockRange(now, 2 * dayCount + 1, 2);

export async function loadFacilityTrend(
  context: ServerContext, facility: FacilityWithCalendar, period: MetricPeriod, spaces: Space[],
): Promise<Trend<FacilityFigures>> {
  const rows = await listDailyTotals(context, facility.id, period, 'space', spaces.map(({id}) => id));
  return buildFacilityTrend(facility, spaces, period, rows);
}

function listSpaceUsage(facility: FacilityWithCalendar, period: MetricPeriod, totals: KeyTotals[]): SpaceUsage[] {
  const openRanges = listOpenRanges(facility, period.dates);
  const previousOpenRanges = listOpenRanges(facility, period.previousDates);
  const usage = facility.spaces.map((space) => {
    const countOpenMinutes = createOpenMinuteCounter(facility, [space]);
    const getBookedMinutes = (isCurrent: boolean): number => totals.find((row) => row.key === space.id && row.isCurrent === isCurrent)?.bookedMinutes ?? 0;
    const bookedMinutes = getBookedMinutes(true);
    const openMinutes = countOpenMinutes(openRanges);
    return {
      id: space.id,
      name: space.name,
      bookedMinutes,
      openMinutes,
      utilisation: calculateRatio(bookedMinutes, openMinutes),
      previousUtilisation: calculateRatio(getBookedMinutes(false), countOpenMinutes(previousOpenRanges)),
    };
  });
  return usage.filter(({bookedMinutes, openMinutes}) => bookedMinutes + openMinutes > 0);
}

export async function getFacilityMetrics(context: ServerContext, ownerId: string, facilityId: string, dayCount: number): Promise<FacilityMetrics> {
  const now = context.clock.now();
  const facility = requireRecord(await findOwnedFacility(context, ownerId, facilityId, buildMetricBlockRange(now, dayCount)), 'facility');
  const period = buildMetricPeriod(getLocalDate(now, facility.timeZone), dayCount);
  const {dailyTotals, keyTotals, hourlyMinutes} = await loadSpaceTotals(context, facilityId, period, facility.spaces.map(({id}) => id));
  return {
    trend: buildFacilityTrend(facility, facility.spaces, period, dailyTotals),
    spaces: listSpaceUsage(facility, period, keyTotals),
    heatMap: buildHeatMap(facility, listOpenRanges(facility, period.dates), hourlyMinutes),
  };
}
