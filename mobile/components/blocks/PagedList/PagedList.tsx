import {FlashList} from '@shopify/flash-list';
import {type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {listPageItems} from '@/utils/cursorPaging';
import {isAccessDenied} from '@/utils/requestErrors';
import {Button} from '../Button/Button';
import {EmptyState, type EmptyStateProps} from '../EmptyState/EmptyState';
import {PullToRefresh} from '../PullToRefresh/PullToRefresh';
import {QueryView} from '../QueryView/QueryView';
import {Skeleton} from '../Skeleton/Skeleton';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{items: Item[]}>, unknown>;
  /** Rows are recycled: state inside a row carries over to other items. */
  renderItem(item: Item, index: number, items: Item[]): ReactElement;
  empty: EmptyStateProps;
  header?: ReactElement;
}

const CONTENT_STYLE = {padding: 15};
// New rows at the top of a list must come into view.
const SCROLL_ANCHORING = {disabled: true};

/** The body of a `Page` for a cursor-paged list, with its skeleton, empty and error states, paging and pull-to-refresh. */
export const PagedList = <Item extends {id: string | number}>({query, renderItem, empty, header}: PagedListProps<Item>): ReactElement => {
  const data = isAccessDenied(query.error) ? undefined : query.data;
  const items = useMemo(() => listPageItems(data), [data]);
  const fetchNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({item, index}) => <View className="pb-10">{renderItem(item, index, items)}</View>}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh />}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header && <View className="gap-10 pb-10">{header}</View>}
      ListEmptyComponent={<QueryView query={query}>{() => <EmptyState {...empty} />}</QueryView>}
      ListFooterComponent={(
        <>
          {query.isFetchingNextPage && <Skeleton rowCount={1} />}
          {query.isFetchNextPageError && <Button variant="secondary" label="Couldn’t load more. Retry" onPress={fetchNextPage} />}
        </>
      )}
    />
  );
};
