import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {QuickActions} from '@/components/blocks/QuickActions/QuickActions';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {getDeskOptions} from '@/generated/@tanstack/react-query.gen';
import {formatDuration} from '@/utils/displayTime';
import {QueuedDocumentRow} from '../QueuedDocumentRow/QueuedDocumentRow';
import {DeskFigures} from './components/DeskFigures';
import {QueuesCard} from './components/QueuesCard';

export const DeskScreen: FC = () => {
  const navigation = useNavigation();
  const query = useQuery(getDeskOptions());
  return (
    <Page
      isHero
      title="Admin desk"
      actions={<IconButton icon="bell-outline" label="Activity" tone="white" onPress={() => navigation.navigate('Activity')} />}
      subheader={query.data && <DeskFigures counts={query.data.counts} />}
    >
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {({counts, oldestDocument}) => (
            <>
              {oldestDocument ? (
                <Card title="Next up" trailing={<Badge variant="waiting" label={`Waiting ${formatDuration(Date.now() - Date.parse(oldestDocument.createdAt))}`} />}>
                  <QueuedDocumentRow document={oldestDocument} />
                  <Button label="Review this document" onPress={() => navigation.navigate('DocumentCase', {documentId: oldestDocument.id})} />
                </Card>
              ) : <Callout variant="good" text="No documents are waiting for review." />}
              <QueuesCard counts={counts} />
            </>
          )}
        </QueryView>
        <QuickActions
          actions={[
            {icon: 'account-search-outline', label: 'Trainers', onPress: () => navigation.navigate('TrainerDirectory')},
            {icon: 'history', label: 'Audit log', onPress: () => navigation.navigate('AuditLog')},
          ]}
        />
      </ScrollArea>
    </Page>
  );
};
