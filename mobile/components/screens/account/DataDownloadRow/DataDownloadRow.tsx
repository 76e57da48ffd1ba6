import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {useIsOnline} from '@/hooks/useIsOnline';
import {exportTextFile} from '@/utils/device/sharing';

export interface DataDownloadRowProps {
  title: string;
  fetchData(): Promise<{data: unknown}>;
}

export const DataDownloadRow: FC<DataDownloadRowProps> = ({title, fetchData}) => {
  const isOnline = useIsOnline();
  const download = useMutation({
    meta: {skipRefresh: true},
    mutationFn: async () => exportTextFile('repside-data.json', JSON.stringify((await fetchData()).data, null, 2), 'application/json'),
  });
  const row = {icon: 'tray-arrow-down', title} as const;
  if (!isOnline) return <ListRow {...row} subtitle="Needs a connection" />;
  if (download.isPending) return <ListRow {...row} subtitle="Preparing the file…" />;
  return <ListRow {...row} subtitle="Everything we store, in one file" onPress={download.mutate} />;
};
