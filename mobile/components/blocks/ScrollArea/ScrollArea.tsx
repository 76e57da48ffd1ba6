import {type FC, type PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {PullToRefresh} from '../PullToRefresh/PullToRefresh';

/** The scrolling body of a `Page`, with the page's padding and the gap between cards. */
export const ScrollArea: FC<PropsWithChildren<{isRefreshable?: boolean; className?: string}>> = ({isRefreshable, className, children}) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
    contentContainerClassName={mergeClasses('grow gap-10 p-15', className)}
  >
    {children}
  </ScrollView>
);
