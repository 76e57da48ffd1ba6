import {useNavigation} from '@react-navigation/native';
import {CSV_KINDS, type CsvKind} from '@repside/contract/teams';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SubmitRow} from '@/components/blocks/SubmitRow/SubmitRow';
import {exportTeamFile} from '@/generated/sdk.gen';
import {type Team} from '@/generated/types.gen';
import {exportCsvFile} from '@/utils/device/exportCsvFile';

const EXPORT_SUBTITLES = {roster: 'With contacts and attendance', schedule: 'Every event, past and upcoming'};

export const SpreadsheetCard: FC<{team: Team}> = ({team}) => {
  const navigation = useNavigation();
  const download = useMutation({
    meta: {skipRefresh: true},
    async mutationFn(kind: CsvKind) {
      const {data} = await exportTeamFile({path: {id: team.id, kind}, responseType: 'text'});
      await exportCsvFile(`team-${kind}.csv`, String(data));
    },
  });

  return (
    <Card title="Import and export">
      <RowGroup>
        {!team.isArchived && CSV_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon="tray-arrow-down"
            title={`Import a ${kind}`}
            subtitle="From TeamSnap, SportsEngine or any CSV"
            onPress={() => navigation.navigate('TeamImport', {teamId: team.id, kind})}
          />
        ))}
        {CSV_KINDS.map((kind) => (
          <SubmitRow key={kind} icon="tray-arrow-up" title={`Export the ${kind}`} subtitle={EXPORT_SUBTITLES[kind]} onPress={() => download.mutate(kind)} />
        ))}
      </RowGroup>
    </Card>
  );
};
