import {formatLocalDate} from '@repside/contract/formatTime';
import {DOCUMENT_KIND_LABELS, DOCUMENT_KIND_NOUNS, type DocumentKind} from '@repside/contract/verification';
import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ProgressBar} from '@/components/blocks/ProgressBar/ProgressBar';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {VerificationBadge} from '@/components/blocks/VerificationBadge/VerificationBadge';
import {type VerificationRequirement} from '@/generated/types.gen';
import {type DocumentUpload} from '@/hooks/useDocumentUpload';
import {formatVenueTime} from '@/utils/displayTime';
import {DOCUMENT_ICONS} from '@/utils/documentIcons';
import {DocumentStatusNote} from './DocumentStatusNote';

interface RequirementCardProps {
  requirement: VerificationRequirement;
  upload: DocumentUpload;
  onAdd(): void;
}

const EXAMPLES: Record<DocumentKind, string> = {id: 'Driver’s license, state ID or passport', background: 'The certificate or report from a screening firm'};

function buildCaption({kind, latestDocument, validDocument}: VerificationRequirement): string {
  if (!latestDocument) return EXAMPLES[kind];
  if (!validDocument?.expiry) return `Sent ${formatVenueTime(latestDocument.createdAt, 'date')}`;
  return `${latestDocument.status === 'approved' ? 'Valid' : 'Your earlier one is valid'} through ${formatLocalDate(validDocument.expiry, 'date')}`;
}

export const RequirementCard: FC<RequirementCardProps> = ({requirement, upload: {progress, errorMessage}, onAdd}) => {
  const navigation = useNavigation();
  const {kind, latestDocument} = requirement;
  const replaceLabel = latestDocument?.status === 'approved' ? 'Renew' : 'Replace';
  return (
    <View role="group" aria-label={DOCUMENT_KIND_LABELS[kind]}>
      <Card className="gap-12">
        <View className="flex-row items-center gap-10">
          <View className="h-40 w-40 items-center justify-center rounded-md bg-fill"><Icon name={DOCUMENT_ICONS[kind]} size={24} /></View>
          <View className="flex-1 gap-2">
            <View className="flex-row flex-wrap items-center justify-between gap-3">
              <Typography role="heading" aria-level={2} variant="heading">{DOCUMENT_KIND_LABELS[kind]}</Typography>
              {latestDocument && <VerificationBadge status={latestDocument.status} />}
            </View>
            <Typography variant="caption">{buildCaption(requirement)}</Typography>
          </View>
        </View>
        {progress === undefined ? (
          <>
            <DocumentStatusNote requirement={requirement} />
            {errorMessage ? <Callout variant="danger" title="Not sent" text={errorMessage} /> : null}
            <View className="flex-row gap-10">
              {latestDocument && (
                <Button variant="secondary" label="View" className="flex-1" onPress={() => navigation.navigate('DocumentViewer', {documentId: latestDocument.id})} />
              )}
              <SubmitButton variant="secondary" label={latestDocument ? replaceLabel : 'Add'} className="flex-1" isPending={false} onPress={onAdd} />
            </View>
          </>
        ) : (
          <View className="gap-3">
            <ProgressBar label="Upload progress" fraction={progress} />
            <Typography variant="caption">{progress < 1 ? `Sending your ${DOCUMENT_KIND_NOUNS[kind]}…` : 'Opening the file…'}</Typography>
          </View>
        )}
      </Card>
    </View>
  );
};
