import {type TrainerFilters} from '@repside/contract/inputs/trainerFilters';
import {type Sport} from '@repside/contract/sports';
import {omit, sortBy} from 'es-toolkit';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipCarousel} from '@/components/blocks/ChipCarousel/ChipCarousel';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {SPORT_OPTIONS} from '@/utils/sportIcons';
import {listActiveFilters, retainSpecialty} from '../activeFilters';
import {type PlaceSearch} from '../usePlaceSearch';
import {FilterSheet} from './FilterSheet';
import {PlaceInput} from './PlaceInput';

interface SearchControlsProps {
  placeSearch: PlaceSearch;
  /** Undefined until the search has answered. */
  placeLabel: string | undefined;
  filters: TrainerFilters;
  onFiltersChange(filters: TrainerFilters): void;
}

const FilterTag: FC<{label: string; onClear(): void}> = ({label, onClear}) => (
  <Touchable aria-label={`Clear filter: ${label}`} onPress={onClear} className="justify-center">
    <View className="min-h-32 flex-row items-center gap-4 rounded-full bg-link-tint pl-12 pr-8">
      <Typography variant="label" tone="link">{label}</Typography>
      <Icon name="close" size={15} tone="link" />
    </View>
  </Touchable>
);

export const SearchControls: FC<SearchControlsProps> = ({placeSearch, placeLabel, filters, onFiltersChange}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A sport chosen in the sheet moves to the front of the carousel, where it is visible.
  const [leadingSport, setLeadingSport] = useState<Sport>();
  const activeFilters = listActiveFilters(filters);
  const tags = activeFilters.filter(({keys}) => !keys.includes('sport'));
  const isTyping = placeSearch.draft !== null;

  const toggleSport = (pressedSport: Sport): void => {
    const sport = pressedSport === filters.sport ? undefined : pressedSport;
    onFiltersChange({...filters, sport, specialty: retainSpecialty(filters.specialty, sport)});
  };
  const applyFilters = (newFilters: TrainerFilters): void => {
    setIsSheetOpen(false);
    setLeadingSport(newFilters.sport);
    onFiltersChange(newFilters);
  };
  return (
    <View>
      <View className="flex-row gap-10 pb-6">
        <PlaceInput placeSearch={placeSearch} label={placeLabel ?? placeSearch.area.place ?? 'Near you'} />
        {isTyping ? <Button variant="quiet" label="Cancel" className="px-5" onPress={placeSearch.cancelDraft} /> : (
          <Touchable
            aria-label={activeFilters.length > 0 ? `Filters, ${activeFilters.length} active` : 'Filters'}
            onPress={() => setIsSheetOpen(true)}
            className="flex-row items-center gap-6 rounded-md bg-fill px-13"
          >
            <Icon name="tune-variant" />
            {activeFilters.length > 0 && <Typography variant="strong" tone="link">{activeFilters.length}</Typography>}
          </Touchable>
        )}
      </View>
      <View className={isTyping ? 'hidden' : 'flex'}>
        <ChipCarousel key={leadingSport}>
          {sortBy(SPORT_OPTIONS, [({value}) => (value === leadingSport ? 0 : 1)]).map(({value, ...chip}) => (
            <Chip key={value} {...chip} isSelected={value === filters.sport} onPress={() => toggleSport(value)} />
          ))}
        </ChipCarousel>
        {tags.length > 0 && (
          <ChipCarousel>
            {tags.map(({label, keys}) => <FilterTag key={label} label={label} onClear={() => onFiltersChange(omit(filters, keys))} />)}
            <Touchable onPress={() => onFiltersChange({})} className="justify-center px-6">
              <Typography variant="label" tone="muted">Clear all</Typography>
            </Touchable>
          </ChipCarousel>
        )}
      </View>
      {isSheetOpen && <FilterSheet filters={filters} onApply={applyFilters} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
};
