import {type Sport} from '@repside/contract/sports';
import {useQuery} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import {type FC, useState} from 'react';
import {ProHomePage} from '@/components/blocks/ProHomePage/ProHomePage';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {getCoachHomeOptions} from '@/generated/@tanstack/react-query.gen';
import {CoachQuickActions} from './components/CoachQuickActions';
import {CoachTeamCard} from './components/CoachTeamCard';
import {FirstTeamCard} from './components/FirstTeamCard';
import {NextEventCountdown} from './components/NextEventCountdown';

export const CoachHomeScreen: FC = () => {
  const query = useQuery(getCoachHomeOptions());
  const [chosenSport, setChosenSport] = useState<Sport | null>(null);
  const allItems = query.data?.teams ?? [];
  const sports = uniq(allItems.map(({team}) => team.sport));
  const selectedSport = sports.find((sport) => sport === chosenSport) ?? null;
  const items = allItems.filter(({team}) => !selectedSport || team.sport === selectedSport);

  return (
    <ProHomePage sports={sports} selectedSport={selectedSport} onSelectSport={setChosenSport} activities={query.data?.activities}>
      <QueryView query={query}>
        {() => (
          <>
            {items.length > 0 ? <NextEventCountdown items={items} /> : <FirstTeamCard />}
            <CoachQuickActions teams={items.map(({team}) => team)} />
            {items.map(({team}) => <CoachTeamCard key={team.id} team={team} />)}
          </>
        )}
      </QueryView>
    </ProHomePage>
  );
};
