import {useNavigation} from '@react-navigation/native';
import {type TrainerFilters} from '@repside/contract/inputs/trainerFilters';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {TrainerCard} from '@/components/blocks/TrainerCard/TrainerCard';
import {searchTrainersInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type TrainerResult} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {buildEmptyState} from './buildEmptyState';
import {PlaceSuggestions} from './components/PlaceSuggestions';
import {SearchControls} from './components/SearchControls';
import {TrainerMap} from './components/TrainerMap/TrainerMap';
import {usePlaceSearch} from './usePlaceSearch';

const MAP_PAGE_SIZE = 60;

export const DiscoverScreen: FC = () => {
  const navigation = useNavigation();
  const placeSearch = usePlaceSearch();
  const [filters, setFilters] = useState<TrainerFilters>({});
  const [isMapShown, setIsMapShown] = useState(false);
  const searchQuery = {...placeSearch.area, ...filters, pageSize: isMapShown ? MAP_PAGE_SIZE : undefined};
  const results = useInfiniteQuery({...searchTrainersInfiniteOptions({query: searchQuery}), ...CURSOR_PAGING});
  const place = results.data?.pages[0]?.place;
  const empty = buildEmptyState({place, filters, onClearFilters: () => setFilters({}), onChangePlace: () => placeSearch.setDraft('')});

  const renderTrainer = (trainer: TrainerResult): ReactElement => (
    <TrainerCard
      trainer={filters.specialty ? {...trainer, specialties: [...new Set([filters.specialty, ...trainer.specialties])]} : trainer}
      distanceMi={place?.centre ? trainer.distanceMi : undefined}
      onPress={() => navigation.navigate('TrainerProfile', {trainerId: trainer.id})}
    />
  );
  const viewToggle = isMapShown
    ? <IconButton icon="format-list-bulleted" label="Show list" onPress={() => setIsMapShown(false)} />
    : <IconButton icon="map-outline" label="Show map" onPress={() => setIsMapShown(true)} />;
  return (
    <Page
      title="Find a trainer"
      actions={placeSearch.draft === null && viewToggle}
      subheader={<SearchControls placeSearch={placeSearch} placeLabel={place?.label} filters={filters} onFiltersChange={setFilters} />}
    >
      {placeSearch.draft === null ? (
        // The key resets the scroll position and the map's camera for each new search.
        <View key={JSON.stringify(searchQuery)} className="flex-1">
          {isMapShown
            ? <TrainerMap area={placeSearch.area} results={results} empty={empty} renderTrainer={renderTrainer} />
            : <PagedList query={results} empty={empty} renderItem={renderTrainer} />}
        </View>
      ) : <PlaceSuggestions text={placeSearch.draft.trim()} placeSearch={placeSearch} />}
    </Page>
  );
};
