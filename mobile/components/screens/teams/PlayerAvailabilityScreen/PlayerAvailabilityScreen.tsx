import {isStaffRole} from '@repside/contract/teams';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipCarousel} from '@/components/blocks/ChipCarousel/ChipCarousel';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {listTeamsOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {AvailabilityList} from './components/AvailabilityList';

export const PlayerAvailabilityScreen: FC<ScreenProps<'PlayerAvailability'>> = ({navigation, route}) => {
  const query = useQuery(listTeamsOptions());
  const teams = (query.data?.teams ?? []).map(({team}) => team).filter(({role, isArchived}) => isStaffRole(role) && !isArchived);
  const teamId = route.params?.teamId ?? teams[0]?.id;

  const teamChips = teams.length > 1 && (
    <ChipCarousel>
      {teams.map(({id, name}) => <Chip key={id} label={name} isSelected={id === teamId} onPress={() => navigation.setParams({teamId: id})} />)}
    </ChipCarousel>
  );
  const emptyState = (
    <EmptyState
      icon="account-group-outline"
      title="No teams yet"
      text="Once you have a team, see here who can make each practice and game."
      action={{label: 'Create a team', onPress: () => navigation.navigate('TeamEditor')}}
    />
  );

  return (
    <Page title="Player availability" subheader={teamChips}>
      {teamId ? <AvailabilityList key={teamId} teamId={teamId} /> : <ScrollArea><QueryView query={query}>{() => emptyState}</QueryView></ScrollArea>}
    </Page>
  );
};
