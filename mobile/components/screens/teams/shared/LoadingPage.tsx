import {type FC} from 'react';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';

interface LoadingPageProps {
  title: string;
  query: Parameters<typeof QueryView>[0]['query'];
}

/** Stands in for a form whose initial values have not loaded yet. */
export const LoadingPage: FC<LoadingPageProps> = ({title, query}) => (
  <Page title={title}><ScrollArea><QueryView query={query}>{() => null}</QueryView></ScrollArea></Page>
);
