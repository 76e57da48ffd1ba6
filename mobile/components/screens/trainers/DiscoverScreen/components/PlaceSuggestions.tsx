import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {useMember} from '@/hooks/useAccount';
import {useDismissKey} from '@/hooks/useDismissKey';
import {buildSuggestionOptions, type PlaceSearch} from '../usePlaceSearch';

/** The server completes two letters or three digits. */
const TOO_SHORT_PATTERN = /^(.?|\d\d)$/;

const PlaceShortcuts: FC<{placeSearch: PlaceSearch}> = ({placeSearch: {selectPlace, selectDevicePosition}}) => {
  const {city, state, zip} = useMember();
  const homeLabel = `${city}, ${state} ${zip}`;
  return (
    <Card>
      <RowGroup>
        {selectDevicePosition && <ListRow icon="crosshairs-gps" title="Use my location" subtitle="Rounded to about a mile" onPress={selectDevicePosition} />}
        <ListRow icon="home-outline" title={homeLabel} subtitle="Your ZIP code" onPress={() => selectPlace(homeLabel)} />
        <ListRow icon="map-outline" title={`Anywhere in ${state}`} subtitle="Whole state" onPress={() => selectPlace(state)} />
      </RowGroup>
    </Card>
  );
};

const PlaceMatches: FC<{text: string; onSelect(label: string): void}> = ({text, onSelect}) => {
  const query = useQuery({...buildSuggestionOptions(text), placeholderData: keepPreviousData});
  return (
    <QueryView query={query} skeletonRowCount={1}>
      {({places, matchCount}) => (places.length === 0 ? (
        <EmptyState icon="map-search-outline" title="We couldn’t find that place" text="Check the spelling, or try a ZIP code." />
      ) : (
        <Card title={matchCount > 1 ? 'Which one?' : undefined}>
          <RowGroup>
            {places.map(({label, centre, isLaunched}) => (
              <ListRow
                key={label}
                icon={centre ? 'map-marker-outline' : 'map-outline'}
                title={label}
                subtitle={centre ? undefined : 'Whole state'}
                trailing={isLaunched ? undefined : <Badge label="Not there yet" />}
                onPress={() => onSelect(label)}
              />
            ))}
          </RowGroup>
        </Card>
      ))}
    </QueryView>
  );
};

export const PlaceSuggestions: FC<{text: string; placeSearch: PlaceSearch}> = ({text, placeSearch}) => {
  useDismissKey(placeSearch.cancelDraft);
  return (
    <ScrollArea className="pt-5">
      {TOO_SHORT_PATTERN.test(text) ? <PlaceShortcuts placeSearch={placeSearch} /> : <PlaceMatches text={text} onSelect={placeSearch.selectPlace} />}
    </ScrollArea>
  );
};
