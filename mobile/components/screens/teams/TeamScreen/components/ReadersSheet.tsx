import {useQuery} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {type FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listAnnouncementReadersOptions} from '@/generated/@tanstack/react-query.gen';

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
