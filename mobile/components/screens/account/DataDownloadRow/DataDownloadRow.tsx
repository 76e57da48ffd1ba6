import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {SubmitRow} from '@/components/blocks/SubmitRow/SubmitRow';
import {exportTextFile} from '@/utils/device/sharing';

export interface DataDownloadRowProps {
  title: string;
  fetchData(): Promise<{data: unknown}>;
}

export const DataDownloadRow: FC<DataDownloadRowProps> = ({title, fetchData}) => {
  const download = useMutation({
    meta: {skipRefresh: true},
    mutationFn: async () => exportTextFile('repside-data.json', JSON.stringify((await fetchData()).data, null, 2), 'application/json'),
  });
  const row = {icon: 'tray-arrow-down', title} as const;
  if (download.isPending) return <ListRow {...row} subtitle="Preparing the file…" />;
  return <SubmitRow {...row} subtitle="Everything we store, in one file" onPress={download.mutate} />;
};
