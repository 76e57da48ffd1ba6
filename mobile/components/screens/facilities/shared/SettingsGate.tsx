interface SettingsGateProps {
  title: string;
  facilityId: string;
  children(settings: FacilitySettings): ReactNode;
}

/** Renders a page that edits the facility once its settings have loaded, and until then a page with the query's state. */
export const SettingsGate: FC<SettingsGateProps> = ({title, facilityId, children}) => {
  const query = useQuery(getFacilitySettingsOptions({path: {id: facilityId}}));
  if (query.data && !isAccessDenied(query.error)) return children(query.data);
  return <Page title={title}><ScrollArea><QueryView query={query}>{() => null}</QueryView></ScrollArea></Page>;
};
