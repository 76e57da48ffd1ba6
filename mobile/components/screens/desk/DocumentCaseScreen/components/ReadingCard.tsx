import {formatLocalDate} from '@repside/contract/formatTime';
import {EXPIRED_REASON} from '@repside/contract/verification';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type DocumentCase} from '@/generated/types.gen';

interface ReadingRowProps {
  label: string;
  value: string | null;
  hasProblem: boolean;
  profileValue?: string;
}

const MARKS = {
  missing: {name: 'help-circle', tone: 'waiting', label: 'Not read'},
  problem: {name: 'close-circle', tone: 'link', label: 'Problem'},
  accepted: {name: 'check-circle', tone: 'good', label: 'OK'},
} as const;

const formatDate = (date: string | null): string | null => date && formatLocalDate(date, 'date');

const ReadingRow: FC<ReadingRowProps> = ({label, value, hasProblem, profileValue}) => {
  const markForValue = hasProblem ? MARKS.problem : MARKS.accepted;
  const mark = value ? markForValue : MARKS.missing;
  return (
    <View className="min-h-44 flex-row items-center gap-10 py-8">
      <Typography tone="muted" className="w-[27%]">{label}</Typography>
      <View className="flex-1">
        <Typography variant="strong" tone={value ? 'ink' : 'muted'}>{value ?? 'Not read'}</Typography>
        {profileValue && profileValue !== value ? <Typography variant="caption">Profile: {profileValue}</Typography> : null}
      </View>
      <View accessible role="img" aria-label={mark.label}><Icon name={mark.name} tone={mark.tone} size={20} /></View>
    </View>
  );
};

export const ReadingCard: FC<{documentCase: DocumentCase}> = ({documentCase: {document, trainer, extracted, flags}}) => extracted && (
  <Card title="What was read">
    <RowGroup>
      <ReadingRow label="Name" value={extracted.name} profileValue={trainer.name} hasProblem={flags.includes('name_mismatch')} />
      {(document.kind === 'id' || extracted.birthDate !== null) && (
        <ReadingRow
          label="Birth date"
          value={formatDate(extracted.birthDate)}
          profileValue={formatLocalDate(trainer.birthDate, 'date')}
          hasProblem={flags.includes('birth_date_mismatch')}
        />
      )}
      {document.kind === 'background' && (
        <ReadingRow label="Result" value={extracted.result} hasProblem={flags.includes('result_not_passing') || flags.includes('result_unrecognised')} />
      )}
      <ReadingRow label="Valid to" value={formatDate(extracted.expiry)} hasProblem={document.reason === EXPIRED_REASON} />
    </RowGroup>
  </Card>
);
