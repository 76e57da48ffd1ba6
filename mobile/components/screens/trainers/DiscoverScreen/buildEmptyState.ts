import {type TrainerFilters} from '@repside/contract/inputs/trainerFilters';
import {type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {type SearchPlace} from '@/generated/types.gen';
import {listActiveFilters} from './activeFilters';

interface EmptySearch {
  place: SearchPlace | undefined;
  filters: TrainerFilters;
  onClearFilters(): void;
  onChangePlace(): void;
}

const NO_MATCH_TITLE = 'No trainers match—widen filters';

export function buildEmptyState({place, filters, onClearFilters, onChangePlace}: EmptySearch): EmptyStateProps {
  const changePlaceAction = {label: 'Search another place', onPress: onChangePlace};
  if (place && !place.isLaunched) {
    const text = `Repside hasn’t opened in ${place.stateName}. More states are on the way.`;
    return {icon: 'map-marker-off-outline', title: 'We’re not there yet', text, action: changePlaceAction};
  }
  if (listActiveFilters(filters).length === 0) {
    return {icon: 'magnify', title: NO_MATCH_TITLE, text: 'No trainer travels here yet. Try a nearby city or the whole state.', action: changePlaceAction};
  }
  const text = 'Try more days or a wider price range.';
  return {icon: 'magnify', title: NO_MATCH_TITLE, text, action: {label: 'Clear filters', onPress: onClearFilters}};
}
