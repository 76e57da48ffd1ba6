import {formatLocalDate} from '@repside/contract/formatTime';
import {MAX_FILE_BYTES, MEGABYTE} from '@repside/contract/limits';
import {DOCUMENT_KIND_NOUNS, type DocumentKind, MAX_DOCUMENT_PAGES} from '@repside/contract/verification';
import {type FC} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Member} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {type DocumentSource} from '@/hooks/useDocumentUpload';
import {FramingGuide} from './FramingGuide';

const SOURCES: {source: DocumentSource; icon: IconName; title: string; subtitle: string}[] = [
  {source: 'camera', icon: 'camera-outline', title: 'Take a photo', subtitle: 'Hold the phone straight above it'},
  {source: 'library', icon: 'image-outline', title: 'Choose a photo', subtitle: 'A saved photo or screenshot'},
  {source: 'files', icon: 'file-document-outline', title: 'Choose a file', subtitle: `PDF, up to ${MAX_DOCUMENT_PAGES} pages and ${MAX_FILE_BYTES / MEGABYTE} MB`},
];

const PHOTO_TIP = 'Lay it flat in even light, with all four corners in view and no glare.';

const listTips = (kind: DocumentKind, {name, birthDate}: Member): string[] => (kind === 'id'
  ? ['Use the front of your license or state ID, or your passport’s photo page.', `It must show ${name}, born ${formatLocalDate(birthDate, 'date')}.`, PHOTO_TIP]
  : [`It must show ${name}, the result, and an expiry or completion date.`, 'Without an expiry date, it counts for 12 months from completion.', PHOTO_TIP]);

export const AddDocumentSheet: FC<{kind: DocumentKind; onPick(source: DocumentSource): void; onClose(): void}> = ({kind, onPick, onClose}) => {
  const member = useMember();
  const handlePick = (source: DocumentSource): void => {
    onPick(source);
    onClose();
  };
  return (
    <Sheet title={`Add your ${DOCUMENT_KIND_NOUNS[kind]}`} onClose={onClose}>
      <View className="gap-10 rounded-md bg-page p-15">
        <FramingGuide kind={kind} />
        {listTips(kind, member).map((tip) => (
          <View key={tip} className="flex-row gap-10">
            <Icon name="check-circle-outline" size={20} tone="good" />
            <Typography className="flex-1">{tip}</Typography>
          </View>
        ))}
      </View>
      <RowGroup>{SOURCES.map(({source, ...row}) => <ListRow key={source} {...row} onPress={() => handlePick(source)} />)}</RowGroup>
    </Sheet>
  );
};
