import {SPORT_LABELS} from '@repside/contract/sports';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listReportedVideosInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {decideVideoReport} from '@/generated/sdk.gen';
import {CURSOR_PAGING, listPageItems} from '@/utils/cursorPaging';
import {ReportCard} from '../ReportCard/ReportCard';
import {QueuePage} from '../QueuePage/QueuePage';
import {ReportReasons} from '../ReportReasons/ReportReasons';
import {ClipPreview} from './components/ClipPreview';

export const ReportedVideosScreen: FC = () => {
  const query = useInfiniteQuery({...listReportedVideosInfiniteOptions(), ...CURSOR_PAGING});
  const [selectedId, setSelectedId] = useState<string>();
  const videos = listPageItems(query.data);
  const openVideo = videos.find(({id}) => id === selectedId) ?? videos[0];
  return (
    <QueuePage
      title="Reported videos"
      emptyText="Clips that someone reports wait here for your decision."
      query={query}
      renderCase={(video) => {
        const keepLabel = video.isHidden ? 'Restore' : 'Keep';
        return (
          <ReportCard
            name={video.authorName}
            subtitle={SPORT_LABELS[video.sport]}
            trailing={video.isHidden ? <Badge variant="danger" label="Hidden" /> : <Badge label="Still in the feed" />}
            sendDecision={(decision) => decideVideoReport({path: {id: video.id}, body: {decision}})}
            options={[
              {
                decision: 'restore',
                label: keepLabel,
                confirmLabel: `${keepLabel} the clip`,
                text: 'Everyone can see it in the feed, and its reports are closed.',
                successTitle: 'The clip is in the feed',
              },
              {
                decision: 'remove',
                label: 'Remove',
                confirmLabel: 'Remove the clip',
                text: `It’s taken down for good, and ${video.authorName} is told. This can’t be undone.`,
                successTitle: 'Clip removed',
              },
            ]}
          >
            <ClipPreview video={video} isOpen={video === openVideo} onOpen={() => setSelectedId(video.id)} />
            {video.caption ? <Typography>{video.caption}</Typography> : null}
            <ReportReasons report={video} />
          </ReportCard>
        );
      }}
    />
  );
};
