import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {listAuditEntriesInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {AuditEntryRow} from '../AuditEntryRow/AuditEntryRow';

export const AuditLogScreen: FC<ScreenProps<'AuditLog'>> = ({route}) => {
  const query = useInfiniteQuery({...listAuditEntriesInfiniteOptions({query: {userId: route.params?.userId}}), ...CURSOR_PAGING});
  return (
    <Page title="Audit log">
      <PagedList
        query={query}
        renderItem={(entry) => <Card className="py-3"><AuditEntryRow entry={entry} /></Card>}
        empty={{icon: 'history', title: 'Nothing logged yet', text: 'Every decision, and every look at a document, is recorded here.'}}
      />
    </Page>
  );
};
