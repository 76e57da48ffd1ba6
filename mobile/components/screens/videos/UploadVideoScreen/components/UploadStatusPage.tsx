import {StackActions, useNavigation} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {type FC, type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {VideoPoster} from '@/components/blocks/VideoPoster/VideoPoster';
import {getManagedVideoOptions} from '@/generated/@tanstack/react-query.gen';
import {type ManagedVideo, type PostingAuthor} from '@/generated/types.gen';
import {getFeedFilters} from '@/utils/videoCache';
import {DeleteVideoSheet} from '../../DeleteVideoSheet/DeleteVideoSheet';
import {isRestricted, RestrictionCallout} from '../../RestrictionCallout/RestrictionCallout';
import {UploadSteps} from './UploadSteps';

interface UploadStatusPageProps {
  videoId: string;
  authors: PostingAuthor[];
  /** Returns to the form, filled in with the details of `failedVideo` if it is given. */
  onStartOver(failedVideo?: ManagedVideo): void;
}

export const UploadStatusPage: FC<UploadStatusPageProps> = ({videoId, authors, onStartOver}) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useQuery(getManagedVideoOptions({path: {id: videoId}}));
  const [isCancelling, setIsCancelling] = useState(false);
  const status = query.data?.status;
  const author = authors.find(({id}) => id === query.data?.authorId);

  // The author expects their video at the top of the feed when they return to it.
  useEffect(() => {
    if (status === 'published') void queryClient.resetQueries(getFeedFilters());
  }, [status, queryClient]);

  const renderFooter = (): ReactNode => {
    if (status === 'published') return <Button label="Watch it" onPress={() => navigation.dispatch(StackActions.replace('Video', {videoId}))} />;
    if (status === 'failed') return <Button label="Try another clip" onPress={() => onStartOver(query.data)} />;
    return <Button variant="secondary" label="Go to My videos" onPress={() => navigation.dispatch(StackActions.popTo('MyVideos'))} />;
  };
  return (
    <Page title="Post a clip" leading="close" footer={renderFooter()}>
      <ScrollArea isRefreshable className="gap-15">
        <QueryView query={query} skeletonRowCount={2}>
          {(video) => (
            <>
              <View className="h-240 w-150 self-center overflow-hidden rounded-lg bg-black">
                <VideoPoster sport={video.sport} url={video.posterUrl} iconSize={56} />
              </View>
              {video.caption ? <Typography variant="strong" className="text-center">{video.caption}</Typography> : null}
              {video.failureReason ? <Callout variant="danger" title="Not posted" text={video.failureReason} /> : <UploadSteps video={video} />}
              {author && isRestricted(author) && <RestrictionCallout author={author} />}
              {status === 'uploading' && <Button variant="quiet" label="Cancel upload" onPress={() => setIsCancelling(true)} />}
              {status === 'published' && <Button variant="quiet" label="Post another" onPress={() => onStartOver()} />}
              {isCancelling && <DeleteVideoSheet video={video} onClose={() => setIsCancelling(false)} onDeleted={() => onStartOver()} />}
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
