import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {listQueuedDocumentsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {QueuedDocumentRow} from '../QueuedDocumentRow/QueuedDocumentRow';
import {QueuePage} from '../QueuePage/QueuePage';

const DocumentQueueScreen: FC<{queue: 'flagged' | 'automatic'; title: string; emptyText: string}> = ({queue, title, emptyText}) => {
  const navigation = useNavigation();
  const query = useInfiniteQuery({...listQueuedDocumentsInfiniteOptions({query: {queue}}), ...CURSOR_PAGING});
  return (
    <QueuePage
      title={title}
      emptyText={emptyText}
      query={query}
      renderCase={(document) => (
        <Card onPress={() => navigation.navigate('DocumentCase', {documentId: document.id})}><QueuedDocumentRow document={document} /></Card>
      )}
    />
  );
};

export const FlaggedDocumentsScreen: FC = () =>
  <DocumentQueueScreen queue="flagged" title="Documents to review" emptyText="We’ll notify you when the reader can’t decide on a document." />;

export const AutomaticApprovalsScreen: FC = () =>
  <DocumentQueueScreen queue="automatic" title="Automatic approvals" emptyText="Documents that the reader approves wait here for a spot check for two weeks." />;
