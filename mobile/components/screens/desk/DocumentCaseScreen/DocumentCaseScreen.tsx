import {DOCUMENT_KIND_LABELS} from '@repside/contract/verification';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {getDocumentCaseOptions} from '@/generated/@tanstack/react-query.gen';
import {useDocumentPage} from '@/hooks/useDocumentPage';
import {useGoBack} from '@/hooks/useGoBack';
import {type ScreenProps} from '@/routes/defineScreen';
import {CaseActions} from './components/CaseActions';
import {CaseStatusNote} from './components/CaseStatusNote';
import {DocumentPreview} from './components/DocumentPreview';
import {ReadingCard} from './components/ReadingCard';

export const DocumentCaseScreen: FC<ScreenProps<'DocumentCase'>> = ({route, navigation}) => {
  const {documentId} = route.params;
  const query = useQuery({...getDocumentCaseOptions({path: {id: documentId}}), gcTime: 0, meta: {skipPersistence: true}});
  const pageQuery = useDocumentPage(documentId, 1);
  const openTrainer = (trainerId: string): void => navigation.navigate('TrainerRecord', {trainerId});
  const goBack = useGoBack();
  return (
    <Page
      title={query.data ? DOCUMENT_KIND_LABELS[query.data.document.kind] : 'Document'}
      footer={(query.data?.canApprove || query.data?.canReject) && <CaseActions documentCase={query.data} onDecided={goBack} />}
    >
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {(documentCase) => (
            <>
              <CaseStatusNote documentCase={documentCase} />
              {documentCase.document.pageCount > 0 && (
                <QueryView query={pageQuery} skeletonRowCount={2}>
                  {(page) => <DocumentPreview page={page} onPress={() => navigation.navigate('DocumentViewer', {documentId})} />}
                </QueryView>
              )}
              <ReadingCard documentCase={documentCase} />
              <Card>
                <RowGroup>
                  {[documentCase.trainer, ...documentCase.otherUploaders].map(({id, name}, index) => (
                    <ListRow
                      key={id}
                      leading={<Avatar name={name} />}
                      title={name}
                      subtitle={index === 0 ? `Trainer in ${documentCase.trainer.city}, ${documentCase.trainer.state}` : 'Sent the same file'}
                      onPress={() => openTrainer(id)}
                    />
                  ))}
                </RowGroup>
              </Card>
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
