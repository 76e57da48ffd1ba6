import {useNavigation} from '@react-navigation/native';
import {DEFAULT_METRIC_DAY_COUNT} from '@repside/contract/facilities';
import {getFirstName} from '@repside/contract/people';
import {type Sport} from '@repside/contract/sports';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {CountdownCard} from '@/components/blocks/CountdownCard/CountdownCard';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilityOverview, type RosterBooking} from '@/generated/types.gen';
import {formatUpcomingTime} from '@/utils/displayTime';
import {describeBookings, describeRevenue, describeUtilisation} from '../../shared/describeMetrics';
import {MetricTiles} from '../../shared/MetricTiles';
import {buildGridLayout} from '../../shared/RosterGrid/buildGridLayout';
import {RosterGrid} from '../../shared/RosterGrid/RosterGrid';
import {SessionSheet} from '../../shared/SessionSheet/SessionSheet';
import {summarizeDay} from '../../shared/summarizeDay';
import {TrainersView} from '../../shared/TrainersView/TrainersView';
import {TrendChart} from '../../shared/TrendChart';
import {type FacilityView, ViewTabs} from '../../shared/ViewTabs';

export const BusinessOverview: FC<{overview: FacilityOverview; sport: Sport | undefined}> = ({overview: {facility, nextSession, trend, today}, sport}) => {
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
          title={`${getFirstName(nextSession.trainerName)} · ${formatUpcomingTime(nextSession.startAt, facility.timeZone)}`}
          subtitle={`${nextSession.spaceName}, with ${nextSession.athleteName}`}
          startAt={nextSession.startAt}
          onPress={() => setSelectedBooking(nextSession)}
        />
      )}
      <ViewTabs value={view} onChange={setView} />
      {view === 'trainers' ? <TrainersView facility={facility} dayCount={DEFAULT_METRIC_DAY_COUNT} sport={sport} /> : (
        <>
          <MetricTiles dayCount={trend.days.length} metrics={[describeBookings(trend), describeRevenue(trend), describeUtilisation(trend)]} />
          <TrendChart days={trend.days} plotHeight={64} />
          <Card title="Roster bookings" trailing={<TextLink label="See all" onPress={() => navigation.navigate('Tabs', {screen: 'Bookings'})} />} className="gap-2">
            <Typography variant="caption" className="mb-4">Today · {summarizeDay(day)}</Typography>
            {layout && <RosterGrid isCompact day={day} layout={layout} timeZone={facility.timeZone} onSelectBooking={setSelectedBooking} />}
          </Card>
        </>
      )}
      {selectedBooking && <SessionSheet facility={facility} booking={selectedBooking} onClose={() => setSelectedBooking(undefined)} />}
    </>
  );
};
