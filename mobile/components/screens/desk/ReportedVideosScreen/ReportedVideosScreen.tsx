import {SPORT_LABELS} from '@repside/contract/sports';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listReportedVideosOptions} from '@/generated/@tanstack/react-query.gen';
import {decideVideoReport} from '@/generated/sdk.gen';
import {ReportDecisions} from '../ReportDecisions/ReportDecisions';
import {ReportQueuePage} from '../ReportQueuePage/ReportQueuePage';
import {ReportReasons} from '../ReportReasons/ReportReasons';
import {ClipPreview} from './components/ClipPreview';

export const ReportedVideosScreen: FC = () => {
  const query = useQuery(listReportedVideosOptions());
  const [selectedId, setSelectedId] = useState<string>();
  const openVideo = query.data?.find(({id}) => id === selectedId) ?? query.data?.[0];
  return (
    <ReportQueuePage
      title="Reported videos"
      emptyText="Clips that someone reports wait here for your decision."
      query={query}
      renderReport={(video) => {
        const keepLabel = video.isHidden ? 'Restore' : 'Keep';
        return (
          <Card key={video.id} className="gap-12">
            <ListRow
              className="py-0"
              leading={<Avatar name={video.authorName} size={48} />}
              title={video.authorName}
              subtitle={SPORT_LABELS[video.sport]}
              trailing={video.isHidden ? <Badge variant="danger" label="Hidden" /> : <Badge label="Still in the feed" />}
            />
            <ClipPreview video={video} isOpen={video === openVideo} onOpen={() => setSelectedId(video.id)} />
            {video.caption ? <Typography>{video.caption}</Typography> : null}
            <ReportReasons report={video} />
            <ReportDecisions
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
            />
          </Card>
        );
      }}
    />
  );
};
