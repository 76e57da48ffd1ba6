import {useNavigation} from '@react-navigation/native';
import {type Sport} from '@repside/contract/sports';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ProHomePage} from '@/components/blocks/ProHomePage/ProHomePage';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {type QuickAction, QuickActions} from '@/components/blocks/QuickActions/QuickActions';
import {getTrainerHomeOptions} from '@/generated/@tanstack/react-query.gen';
import {NextSessionCard} from './components/NextSessionCard';
import {MoveRequestCard, RequestCard} from './components/requestCards';
import {SetupCard} from './components/SetupCard';
import {WeekCard} from './components/WeekCard';

export const TrainerHomeScreen: FC = () => {
  const {navigate} = useNavigation();
  const [sport, setSport] = useState<Sport | null>(null);
  const query = useQuery({...getTrainerHomeOptions({query: {sport: sport ?? undefined}}), placeholderData: keepPreviousData});
  const sports = query.data?.setup.sports ?? [];
  // A sport that was removed from the profile has no chip left to clear it with.
  if (sport && query.data && !sports.includes(sport)) setSport(null);

  const openBookings = (section: string): void => navigate('Tabs', {screen: 'Bookings', params: {section}});
  const quickActions: QuickAction[] = [
    {icon: 'calendar-check-outline', label: 'Bookings', onPress: () => openBookings('upcoming')},
    {icon: 'clock-outline', label: 'Availability', onPress: () => navigate('Availability')},
    {icon: 'bank-outline', label: 'Payouts', onPress: () => navigate('Payouts')},
    {icon: 'video-outline', label: 'Videos', onPress: () => navigate('MyVideos')},
    {icon: 'account-group-outline', label: 'Teams', onPress: () => navigate('TeamList')},
    {icon: 'email-fast-outline', label: 'Invites', onPress: () => navigate('Invites')},
  ];
  return (
    <ProHomePage sports={sports} selectedSport={sport} onSelectSport={setSport} activities={query.data?.activities}>
      <QueryView query={query}>
        {({setup, nextSession, requests, hasMoreRequests, moveRequests, week, timeZone}) => {
          const isBookable = setup.verification === 'approved' && setup.hasProfile && setup.hasHours && !setup.isSuspended;
          const isAwaitingRequests = isBookable && requests.length === 0;
          return (
            <>
              {setup.isSuspended && <Callout variant="danger" title="Your profile is suspended" text="Families can’t find or book you for now." />}
              {(nextSession !== null || isAwaitingRequests) && <NextSessionCard session={nextSession} sport={sport} timeZone={timeZone} />}
              {requests.map((booking) => <RequestCard key={booking.id} booking={booking} />)}
              {hasMoreRequests && <Button variant="secondary" label="See all requests" onPress={() => openBookings('pending')} />}
              {moveRequests.map((session) => <MoveRequestCard key={session.id} session={session} timeZone={timeZone} />)}
              <SetupCard setup={setup} />
              <QuickActions actions={quickActions} />
              {(nextSession !== null || isBookable) && <WeekCard week={week} timeZone={timeZone} />}
            </>
          );
        }}
      </QueryView>
    </ProHomePage>
  );
};
