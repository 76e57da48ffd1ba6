import {type UseQueryResult} from '@tanstack/react-query';
import {type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {mergeClasses} from '@/utils/mergeClasses';

interface SettledQueryViewProps<Data> {
  /** A query with `keepPreviousData`. */
  query: UseQueryResult<Data, unknown>;
  children(data: Data): ReactNode;
}

/** Dims the figures of the previous period or filter while the next ones load, and hides them if the device is offline. */
export const SettledQueryView = <Data,>({query, children}: SettledQueryViewProps<Data>): ReactElement => {
  const {data, error, isPaused, isPlaceholderData, refetch} = query;
  return (
    <View aria-busy={isPlaceholderData} className={mergeClasses('gap-10', isPlaceholderData ? 'opacity-50' : 'opacity-100')}>
      <QueryView query={{data: isPlaceholderData && isPaused ? undefined : data, error, isPaused, refetch}}>{children}</QueryView>
    </View>
  );
};
