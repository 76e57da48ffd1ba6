import {type FC, type PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';

const ErrorPage: FC<FallbackProps> = ({resetErrorBoundary}) => (
  <Page>
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      text="This screen couldn’t be shown. If it keeps happening, write to us from About."
      action={{label: 'Retry', onPress: () => resetErrorBoundary()}}
    />
  </Page>
);

/** Confines a render error to its screen. Uncaught, it would close the app. */
export const ScreenErrorBoundary: FC<PropsWithChildren> = ({children}) => <ErrorBoundary FallbackComponent={ErrorPage}>{children}</ErrorBoundary>;
