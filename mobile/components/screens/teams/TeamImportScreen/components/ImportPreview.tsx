import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type ImportRow} from '@/generated/types.gen';

const GROUPS = [
  {status: 'problem', label: 'To fix', tone: 'link', note: 'These rows are left out. Fix them and import the file again: nothing is added twice.'},
  {status: 'ready', label: 'Ready', tone: 'good', note: null},
  {status: 'skipped', label: 'Skipped', tone: 'ink', note: null},
] as const;

export const ImportPreview: FC<{fileName: string; rows: ImportRow[]; onChangeFile(): void}> = ({fileName, rows, onChangeFile}) => {
  const groups = GROUPS.map((group) => ({...group, rows: rows.filter(({status}) => status === group.status)}));
  return (
    <>
      <Card title={fileName} trailing={<TextLink label="Change" onPress={onChangeFile} />}>
        <View className="flex-row gap-10">
          {groups.map((group) => (
            <View key={group.status} className="flex-1 items-center rounded-md bg-page py-8">
              <Typography variant="title" tone={group.rows.length > 0 ? group.tone : 'muted'}>{group.rows.length}</Typography>
              <Typography variant="caption">{group.label}</Typography>
            </View>
          ))}
        </View>
      </Card>
      {groups.filter((group) => group.rows.length > 0).map((group) => (
        <Card key={group.status} title={group.label}>
          {group.note && <Typography variant="caption" tone="link" className="-mt-5">{group.note}</Typography>}
          <RowGroup>
            {group.rows.map(({rowNumber, title, detail}) => (
              <ListRow
                key={rowNumber}
                title={title}
                subtitle={detail}
                trailing={<Badge variant={group.status === 'problem' ? 'danger' : 'neutral'} label={`Row ${rowNumber}`} />}
              />
            ))}
          </RowGroup>
        </Card>
      ))}
    </>
  );
};
