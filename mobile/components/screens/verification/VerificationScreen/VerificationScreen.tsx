import {DOCUMENT_KIND_NOUNS, type DocumentKind} from '@repside/contract/verification';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {getVerificationOptions} from '@/generated/@tanstack/react-query.gen';
import {type VerificationRequirement} from '@/generated/types.gen';
import {useDocumentUpload} from '@/hooks/useDocumentUpload';
import {type ScreenProps} from '@/routes/defineScreen';
import {AddDocumentSheet} from './components/AddDocumentSheet';
import {ChecksCard} from './components/ChecksCard';
import {RequirementCard} from './components/RequirementCard';
import {StatusSummary} from './components/StatusSummary';

/** What the trainer has to do about a document, if anything. */
function findActionVerb({latestDocument, validDocument, isRenewalDue}: VerificationRequirement): string | undefined {
  if (!latestDocument) return 'Add';
  if (latestDocument.status === 'pending' || latestDocument.status === 'needs_review') return undefined;
  if (!validDocument) return 'Replace';
  return isRenewalDue ? 'Renew' : undefined;
}

export const VerificationScreen: FC<ScreenProps<'Verification'>> = ({navigation}) => {
  const query = useQuery(getVerificationOptions());
  const uploads = {id: useDocumentUpload('id'), background: useDocumentUpload('background')};
  const [sheetKind, setSheetKind] = useState<DocumentKind>();
  const nextRequirement = query.data?.requirements.find(findActionVerb);
  const needsProfile = query.data?.status === 'approved' && !query.data.hasRate;
  const footer = nextRequirement ? (
    <SubmitButton
      label={`${findActionVerb(nextRequirement)} your ${DOCUMENT_KIND_NOUNS[nextRequirement.kind]}`}
      isPending={uploads[nextRequirement.kind].progress !== undefined}
      onPress={() => setSheetKind(nextRequirement.kind)}
    />
  ) : needsProfile && <Button label="Finish your profile" onPress={() => navigation.navigate('TrainerEditor', undefined, {pop: true})} />;
  return (
    <Page isHero title="Verification" subheader={query.data && <StatusSummary overview={query.data} />} footer={footer}>
      <ScrollArea isRefreshable>
        <QueryView query={query} skeletonRowCount={2}>
          {({requirements}) => requirements.map((requirement) => (
            <RequirementCard key={requirement.kind} requirement={requirement} upload={uploads[requirement.kind]} onAdd={() => setSheetKind(requirement.kind)} />
          ))}
        </QueryView>
        <ChecksCard />
      </ScrollArea>
      {sheetKind && <AddDocumentSheet kind={sheetKind} onPick={uploads[sheetKind].start} onClose={() => setSheetKind(undefined)} />}
    </Page>
  );
};
