import {type UseQueryResult} from '@tanstack/react-query';
import {type FC} from 'react';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';

/** The skeleton, offline or error state of a screen whose frame depends on the data of `query`. */
export const LoadingPage: FC<{title: string; query: UseQueryResult<unknown, unknown>}> = ({title, query: {error, isPaused, refetch}}) => (
  <Page title={title}><ScrollArea><QueryView query={{data: undefined, error, isPaused, refetch}}>{() => null}</QueryView></ScrollArea></Page>
);
