import {type FC, useState} from 'react';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {type Video} from '@/generated/types.gen';
import {BlockAuthorSheet} from '../../BlockAuthorSheet/BlockAuthorSheet';
import {ReportVideoSheet} from './ReportVideoSheet';

export const SafetySheet: FC<{video: Video; onClose(): void}> = ({video, onClose}) => {
  const [action, setAction] = useState<'report' | 'block'>();
  if (action === 'report') return <ReportVideoSheet videoId={video.id} onClose={onClose} />;
  if (action === 'block') return <BlockAuthorSheet author={video.author} onClose={onClose} />;
  return (
    <Sheet title="Something wrong?" onClose={onClose}>
      <RowGroup>
        <ListRow icon="flag-outline" title="Report this clip" subtitle="We review every report" onPress={() => setAction('report')} />
        <ListRow icon="cancel" title={`Block ${video.author.name}`} subtitle="Stop seeing each other’s clips" onPress={() => setAction('block')} />
      </RowGroup>
    </Sheet>
  );
};
