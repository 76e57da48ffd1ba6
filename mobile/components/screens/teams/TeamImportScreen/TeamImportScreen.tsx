import {CSV_KINDS, INVITATION_TTL_DAYS} from '@repside/contract/teams';
import {formatCount} from '@repside/contract/text';
import {useMutation} from '@tanstack/react-query';
import {type DocumentPickerAsset, getDocumentAsync} from 'expo-document-picker';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {TeamPageTitle} from '@/components/screens/teams/shared/TeamPageTitle';
import {importTeamFile, previewTeamImport} from '@/generated/sdk.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {buildUploadRequest} from '@/utils/device/buildUploadRequest';
import {parseRequestError} from '@/utils/requestErrors';
import {showToast} from '@/utils/toasts';
import {ImportPreview} from './components/ImportPreview';

const KINDS = {
  roster: {
    noun: 'player',
    section: 'roster',
    columns: 'We read each player’s name, guardian’s e-mail and phone, birthday, jersey number and position.',
    effect: `Each guardian gets one invitation. Only coaches see a place until it’s claimed; unclaimed, it’s erased after ${INVITATION_TTL_DAYS} days.`,
  },
  schedule: {
    noun: 'event',
    section: 'events',
    columns: 'We read each event’s date, time, length, arrival time, name, opponent, place, uniform and notes.',
    effect: 'Times are in the team’s time zone, unless the file has a Time Zone column. Families get one notice for the whole file.',
  },
} as const;

export const TeamImportScreen: FC<ScreenProps<'TeamImport'>> = ({navigation, route}) => {
  const {teamId} = route.params;
  const kind = CSV_KINDS.find((candidate) => candidate === route.params.kind) ?? 'roster';
  const {noun, section, columns, effect} = KINDS[kind];
  const path = {id: teamId, kind};

  const preview = useMutation({
    mutationFn: async (file: DocumentPickerAsset) => (await previewTeamImport({path, ...buildUploadRequest(file, {})})).data,
    meta: {skipRefresh: true, skipErrorToast: true},
  });
  const saving = useMutation({
    mutationFn: (file: DocumentPickerAsset) => importTeamFile({path, ...buildUploadRequest(file, {})}),
    onSuccess({data: {addedCount, invitedCount}}) {
      const text = invitedCount > 0 ? `${formatCount(invitedCount, 'guardian')} invited` : undefined;
      showToast({kind: 'success', title: `${formatCount(addedCount, noun)} added`, text});
      navigation.popTo('Team', {teamId, section});
    },
  });

  // Android labels CSV files with several different MIME types, so the picker offers every file.
  const chooseFile = async (): Promise<void> => {
    const {assets} = await getDocumentAsync({base64: false});
    if (assets?.[0]) preview.mutate(assets[0]);
  };

  const readyCount = preview.data?.filter(({status}) => status === 'ready').length ?? 0;
  const footer = preview.isSuccess && readyCount > 0
    ? <SubmitButton label={`Import ${formatCount(readyCount, noun)}`} isPending={saving.isPending} onPress={() => saving.mutate(preview.variables)} />
    : <SubmitButton label={preview.isIdle ? 'Choose a CSV file' : 'Choose another file'} isPending={preview.isPending} onPress={chooseFile} />;

  return (
    <Page leading="close" title={<TeamPageTitle title={`Import a ${kind}`} teamId={teamId} />} footer={footer}>
      <ScrollArea>
        {preview.isError && <Callout variant="danger" title={preview.variables.name} text={parseRequestError(preview.error).message} />}
        {preview.isSuccess ? <ImportPreview fileName={preview.variables.name} rows={preview.data} onChangeFile={chooseFile} /> : (
          <Card title="Bring your team along">
            <RowGroup>
              <ListRow icon="tray-arrow-up" title={`Export your ${kind} as CSV`} subtitle="From TeamSnap, SportsEngine or any spreadsheet with headings." />
              <ListRow icon="file-delimited-outline" title="Choose the file here" subtitle={columns} />
              <ListRow icon="text-box-check-outline" title="Check the preview" subtitle="We name every problem by row. Nothing is saved until you say so." />
            </RowGroup>
          </Card>
        )}
        <Callout text={effect} />
      </ScrollArea>
    </Page>
  );
};
