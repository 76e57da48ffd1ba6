import {useNavigation} from '@react-navigation/native';
import {DEFAULT_METRIC_DAY_COUNT} from '@repside/contract/facilities';
import {getFirstName} from '@repside/contract/people';
import {type Sport} from '@repside/contract/sports';
import {formatCount} from '@repside/contract/text';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {CountdownCard} from '@/components/blocks/CountdownCard/CountdownCard';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilityOverview, type FacilityTrend, type RosterBooking} from '@/generated/types.gen';
import {formatUpcomingTime} from '@/utils/displayTime';
import {describeBookings, describeRevenue, describeUtilisation, hasSessions} from '../../shared/describeMetrics';
import {formatCompactMoney} from '../../shared/formatMetrics';
import {MetricTiles} from '../../shared/MetricTiles';
import {buildGridLayout} from '../../shared/RosterGrid/buildGridLayout';
import {RosterGrid} from '../../shared/RosterGrid/RosterGrid';
import {SessionSheet} from '../../shared/SessionSheet/SessionSheet';
import {summarizeDay} from '../../shared/summarizeDay';
import {TrainersView} from '../../shared/TrainersView/TrainersView';
import {TrendChart} from '../../shared/TrendChart';
import {type FacilityView, ViewTabs} from '../../shared/ViewTabs';

const RecentFigures: FC<{trend: FacilityTrend}> = ({trend}) => {
  if (!hasSessions(trend)) return <Callout text="Bookings, revenue and utilisation appear here from the day a session is held." />;
  return (
    <>
      <MetricTiles dayCount={trend.days.length} metrics={[describeBookings(trend), describeRevenue(trend), describeUtilisation(trend)]} />
      <TrendChart days={trend.days} plotHeight={64} />
    </>
  );
};

export const BusinessOverview: FC<{overview: FacilityOverview; sport: Sport | undefined}> = ({overview, sport}) => {
  const {facility, nextSession, trend, today, future} = overview;
  const navigation = useNavigation();
  const [view, setView] = useState<FacilityView>('facility');
  const [selectedBooking, setSelectedBooking] = useState<RosterBooking>();
  const day = {...today, bookings: today.bookings.filter(({status}) => status !== 'cancelled')};
  const layout = buildGridLayout(day, 'space', facility.timeZone);
  return (
    <>
      {nextSession && (
        <CountdownCard
          label="Next session"
          title={`${getFirstName(nextSession.trainerName)} · ${nextSession.spaceName}`}
          subtitle={`${formatUpcomingTime(nextSession.startAt, facility.timeZone)} · ${nextSession.athleteName}`}
          startAt={nextSession.startAt}
          onPress={() => setSelectedBooking(nextSession)}
        />
      )}
      <ViewTabs requestCount={overview.setup.requestCount} value={view} onChange={setView} />
      {view === 'trainers' ? <TrainersView facility={facility} dayCount={DEFAULT_METRIC_DAY_COUNT} sport={sport} /> : (
        <>
          <RecentFigures trend={trend} />
          <Card title="Roster bookings" trailing={<TextLink label="See all" onPress={() => navigation.navigate('Tabs', {screen: 'Bookings'})} />} className="gap-2">
            <Typography variant="caption" className="mb-4">Today · {summarizeDay(day)}</Typography>
            {layout && <RosterGrid isCompact day={day} layout={layout} timeZone={facility.timeZone} onSelectBooking={setSelectedBooking} />}
            <View className="mt-8 flex-row flex-wrap items-center justify-between gap-x-10 border-t border-fill pt-10">
              <Typography tone="muted">Booked ahead</Typography>
              <Typography variant="strong">{formatCount(future.bookingCount, 'session')} · {formatCompactMoney(future.revenueCents)}</Typography>
            </View>
          </Card>
        </>
      )}
      {selectedBooking && <SessionSheet facility={facility} booking={selectedBooking} onClose={() => setSelectedBooking(undefined)} />}
    </>
  );
};
