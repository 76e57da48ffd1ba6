import {type Sport} from '@repside/contract/sports';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {ProHomePage} from '@/components/blocks/ProHomePage/ProHomePage';
import {getOwnerHomeOptions} from '@/generated/@tanstack/react-query.gen';
import {useSelectedFacility} from '@/hooks/useSelectedFacility';
import {FacilitySwitcher} from '../shared/FacilitySwitcher';
import {SettledQueryView} from '../shared/SettledQueryView';
import {BusinessOverview} from './components/BusinessOverview';
import {OwnerActions} from './components/OwnerActions';
import {RequestsCard} from './components/RequestsCard';
import {SetupSteps} from './components/SetupSteps';

export const OwnerHomeScreen: FC = () => {
  const {facilities, facility: selected} = useSelectedFacility();
  const [chosenSport, setChosenSport] = useState<Sport | null>(null);
  const sport = selected?.sports.find((offeredSport) => offeredSport === chosenSport);
  // The server defaults to the oldest facility, so the first request does not wait for the list.
  const facilityId = selected === facilities[0] ? undefined : selected?.id;
  const query = useQuery({...getOwnerHomeOptions({query: {facilityId, sport}}), placeholderData: keepPreviousData});
  const facility = selected ?? query.data?.overview?.facility;
  return (
    <ProHomePage
      brand={facility}
      actions={<FacilitySwitcher tone="white" />}
      sports={facility?.sports ?? []}
      selectedSport={sport ?? null}
      onSelectSport={setChosenSport}
      activities={query.data?.activities}
    >
      <SettledQueryView query={query}>
        {({overview}) => (
          <>
            {overview && !overview.setup.hasBookings && overview.setup.requestCount > 0 && <RequestsCard overview={overview} />}
            {overview?.setup.hasBookings
              ? <BusinessOverview key={overview.facility.id} overview={overview} sport={sport} />
              : <SetupSteps overview={overview} />}
            {overview && <OwnerActions facilityId={overview.facility.id} />}
          </>
        )}
      </SettledQueryView>
    </ProHomePage>
  );
};
