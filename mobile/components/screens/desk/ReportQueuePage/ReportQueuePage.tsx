import {type UseQueryResult} from '@tanstack/react-query';
import {type ReactElement} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';

interface ReportQueuePageProps<Report> {
  title: string;
  emptyText: string;
  query: UseQueryResult<Report[], unknown>;
  renderReport(report: Report): ReactElement;
}

export const ReportQueuePage = <Report,>({title, emptyText, query, renderReport}: ReportQueuePageProps<Report>): ReactElement => (
  <Page title={title}>
    <ScrollArea isRefreshable>
      <QueryView query={query}>
        {(reports) => (reports.length > 0 ? reports.map(renderReport) : <EmptyState icon="check-all" title="All caught up" text={emptyText} />)}
      </QueryView>
    </ScrollArea>
  </Page>
);
