import {formatLocalDate} from '@repside/contract/formatTime';
import {DOCUMENT_KIND_LABELS} from '@repside/contract/verification';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {PersonHero} from '@/components/blocks/PersonHero/PersonHero';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {VerificationBadge} from '@/components/blocks/VerificationBadge/VerificationBadge';
import {getTrainerRecordOptions} from '@/generated/@tanstack/react-query.gen';
import {type VerificationDocument} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {formatVenueTime} from '@/utils/displayTime';
import {DOCUMENT_ICONS} from '@/utils/documentIcons';
import {AuditEntryRow} from '../AuditEntryRow/AuditEntryRow';
import {TrainerStatusBadge} from '../TrainerStatusBadge/TrainerStatusBadge';
import {SuspensionButton} from './components/SuspensionButton';

const describeDocument = ({status, expiry, createdAt}: VerificationDocument): string =>
  (status === 'approved' && expiry ? `Valid through ${formatLocalDate(expiry, 'date')}` : `Sent ${formatVenueTime(createdAt, 'date')}`);

export const TrainerRecordScreen: FC<ScreenProps<'TrainerRecord'>> = ({route, navigation}) => {
  const {trainerId} = route.params;
  const query = useQuery(getTrainerRecordOptions({path: {id: trainerId}}));
  const trainer = query.data?.trainer;
  return (
    <Page
      isHero
      actions={trainer && <View className="mr-10"><TrainerStatusBadge trainer={trainer} /></View>}
      subheader={trainer && <PersonHero name={trainer.name} avatarUrl={trainer.avatarUrl} caption={`${trainer.city}, ${trainer.state}`} badge="Trainer" />}
      footer={trainer && <SuspensionButton trainer={trainer} />}
    >
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {({trainer: {email, username}, documents, history}) => (
            <>
              <Card title="Documents">
                {documents.length === 0 ? <Typography tone="muted">None sent yet.</Typography> : (
                  <RowGroup>
                    {documents.map((document) => (
                      <ListRow
                        key={document.id}
                        icon={DOCUMENT_ICONS[document.kind]}
                        title={DOCUMENT_KIND_LABELS[document.kind]}
                        subtitle={describeDocument(document)}
                        trailing={<VerificationBadge status={document.status} />}
                        onPress={() => navigation.push('DocumentCase', {documentId: document.id})}
                      />
                    ))}
                  </RowGroup>
                )}
              </Card>
              <Card title="Account" className="gap-5">
                <Typography selectable>{email}</Typography>
                <Typography variant="caption">@{username}</Typography>
              </Card>
              {history.length > 0 && (
                <Card title="History" trailing={<TextLink label="See all" onPress={() => navigation.navigate('AuditLog', {userId: trainerId})} />}>
                  <RowGroup>{history.map((entry) => <AuditEntryRow key={entry.id} entry={entry} hidesSubject />)}</RowGroup>
                </Card>
              )}
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
