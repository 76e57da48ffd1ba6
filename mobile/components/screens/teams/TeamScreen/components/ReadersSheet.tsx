export const ReadersSheet: FC<{announcementId: string; onClose(): void}> = ({announcementId, onClose}) => {
  const query = useQuery(listAnnouncementReadersOptions({path: {id: announcementId}}));
  return (
    <Sheet title="Who has seen it" onClose={onClose}>
      <Typography tone="muted">A player counts once they or a guardian opened the team’s news.</Typography>
      <QueryView query={query} skeletonRowCount={2}>
        {(players) => (
          <RowGroup>
            {sortBy(players, [({readAt}) => readAt !== null]).map(({id, name, avatarUrl, readAt}) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} url={avatarUrl} size={32} shape="circle" />}
                title={name}
                trailing={readAt ? <Badge variant="good" label="Seen" /> : <Badge label="Not yet" />}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
};
