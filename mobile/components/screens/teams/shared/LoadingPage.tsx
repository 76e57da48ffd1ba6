interface LoadingPageProps {
  title: string;
  query: Parameters<typeof QueryView>[0]['query'];
}

/** Stands in for a form whose initial values have not loaded yet. */
export const LoadingPage: FC<LoadingPageProps> = ({title, query}) => (
  <Page title={title}><ScrollArea><QueryView query={query}>{() => null}</QueryView></ScrollArea></Page>
);
