import {type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {Fragment, type ReactElement} from 'react';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';

interface QueuePageProps<Case> {
  title: string;
  emptyText: string;
  query: UseInfiniteQueryResult<InfiniteData<{items: Case[]}>, unknown>;
  renderCase(item: Case): ReactElement;
}

export const QueuePage = <Case extends {id: string | number}>({title, emptyText, query, renderCase}: QueuePageProps<Case>): ReactElement => (
  <Page title={title}>
    <PagedList
      query={query}
      // Without the key, a recycled row would apply its open confirmation to another case.
      renderItem={(item) => <Fragment key={item.id}>{renderCase(item)}</Fragment>}
      empty={{icon: 'check-all', title: 'All caught up', text: emptyText}}
    />
  </Page>
);
