import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {ShowMoreButton} from '@/components/screens/teams/shared/ShowMoreButton';
import {listAnnouncementReadersInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type AnnouncementReader} from '@/generated/types.gen';
import {CURSOR_PAGING, listPageItems} from '@/utils/cursorPaging';

const SCOPES = [{value: 'all', label: 'Everyone'}, {value: 'unseen', label: 'Not yet'}] as const;

export const ReadersSheet: FC<{announcementId: string; onClose(): void}> = ({announcementId, onClose}) => {
  const [scope, setScope] = useState<'all' | 'unseen'>('all');
  const options = listAnnouncementReadersInfiniteOptions({path: {id: announcementId}, query: {scope}});
  const query = useInfiniteQuery({...options, ...CURSOR_PAGING, select: listPageItems});

  const renderReaders = (readers: AnnouncementReader[]): ReactElement => {
    if (readers.length === 0) return <Callout text={scope === 'all' ? 'No player has joined yet.' : 'Nobody has missed it.'} />;
    return (
      <RowGroup>
        {readers.map(({id, name, avatarUrl, hasSeen}) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} url={avatarUrl} size={32} shape="circle" />}
            title={name}
            trailing={hasSeen ? <Badge variant="good" label="Seen" /> : <Badge label="Not yet" />}
          />
        ))}
      </RowGroup>
    );
  };

  return (
    <Sheet title="Who has seen it" onClose={onClose}>
      <Typography tone="muted">A player counts once they or a guardian opened the team’s news.</Typography>
      <SegmentedTabs options={SCOPES} value={scope} onChange={setScope} />
      <QueryView query={query} skeletonRowCount={2}>{renderReaders}</QueryView>
      <ShowMoreButton query={query} />
    </Sheet>
  );
};
