import {type UseQueryResult} from '@tanstack/react-query';
import {type FC} from 'react';
import {Page, type PageProps} from '../Page/Page';
import {QueryView} from '../QueryView/QueryView';
import {ScrollArea} from '../ScrollArea/ScrollArea';

/** The skeleton, offline or error state of a screen whose frame depends on the data of `query`. */
export const LoadingPage: FC<PageProps & {query: UseQueryResult<unknown, unknown>}> = ({query: {error, isPaused, refetch}, ...page}) => (
  <Page {...page}><ScrollArea><QueryView query={{data: undefined, error, isPaused, refetch}}>{() => null}</QueryView></ScrollArea></Page>
);
