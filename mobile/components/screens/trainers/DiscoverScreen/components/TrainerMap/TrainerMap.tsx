import {type InfiniteData, type UseInfiniteQueryResult, useQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState, type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {getBaseMapOptions} from '@/generated/@tanstack/react-query.gen';
import {type SearchTrainersResponse, type TrainerResult} from '@/generated/types.gen';
import {listPageItems} from '@/utils/cursorPaging';
import {type SearchArea} from '../../usePlaceSearch';
import {type Size} from './camera';
import {MapViewport} from './MapViewport';

interface TrainerMapProps {
  area: SearchArea;
  results: UseInfiniteQueryResult<InfiniteData<SearchTrainersResponse>, unknown>;
  empty: EmptyStateProps;
  renderTrainer(trainer: TrainerResult): ReactElement;
}

export const TrainerMap: FC<TrainerMapProps> = ({area, results, empty, renderTrainer}) => {
  const [size, setSize] = useState<Size>();
  const baseMapQuery = useQuery({...getBaseMapOptions({query: area}), meta: {skipRefresh: true}});
  const trainers = useMemo(() => listPageItems(results.data), [results.data]);

  if (trainers.length === 0 || !baseMapQuery.data) {
    return (
      <ScrollArea isRefreshable>
        <QueryView<unknown> query={trainers.length === 0 ? results : baseMapQuery}>{() => <EmptyState {...empty} />}</QueryView>
      </ScrollArea>
    );
  }
  return (
    // A hidden screen reports an empty layout, which must not reach the camera.
    <View testID="trainer-map" className="mt-5 flex-1 overflow-hidden" onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout)}>
      {size && (
        <MapViewport
          key={JSON.stringify(baseMapQuery.data.origin)}
          size={size}
          baseMap={baseMapQuery.data}
          hasCentre={Boolean(results.data?.pages[0]?.place.centre)}
          trainers={trainers}
          renderTrainer={renderTrainer}
        />
      )}
      {results.hasNextPage && (
        <Button
          variant="secondary"
          label={`Nearest ${trainers.length} · Show more`}
          className="absolute left-15 top-15 min-h-44 bg-card shadow-card"
          isPending={results.isFetchingNextPage}
          onPress={results.fetchNextPage}
        />
      )}
    </View>
  );
};
