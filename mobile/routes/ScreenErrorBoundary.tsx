import {onlineManager, useQueryClient} from '@tanstack/react-query';
import {type FC, type PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';

const ErrorPage: FC<FallbackProps> = ({resetErrorBoundary}) => (
  <Page title={<Logo size={32} />}>
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      text="This screen couldn’t be shown. If it keeps happening, contact us from About in the menu."
      action={{label: 'Retry', onPress: () => resetErrorBoundary()}}
    />
  </Page>
);

/** Confines a render error to its screen. Uncaught, it would close the app. */
export const ScreenErrorBoundary: FC<PropsWithChildren> = ({children}) => {
  const queryClient = useQueryClient();
  // A cached result that caused the error would throw again before its query could refetch.
  const dropCachedResults = (): void => {
    if (onlineManager.isOnline()) queryClient.removeQueries({predicate: (query) => query.getObserversCount() === 0});
  };
  return <ErrorBoundary FallbackComponent={ErrorPage} onReset={dropCachedResults}>{children}</ErrorBoundary>;
};
