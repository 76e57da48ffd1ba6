import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {EmptyState, type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {listPostingAuthorsOptions} from '@/generated/@tanstack/react-query.gen';
import {type ManagedVideo} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {type ScreenProps} from '@/routes/defineScreen';
import {UploadForm} from './components/UploadForm';
import {UploadStatusPage} from './components/UploadStatusPage';

export const UploadVideoScreen: FC<ScreenProps<'UploadVideo'>> = ({navigation, route}) => {
  const member = useMember();
  const query = useQuery(listPostingAuthorsOptions());
  const [failedVideo, setFailedVideo] = useState<ManagedVideo>();
  const authors = query.data ?? [];
  const showForm = (video?: ManagedVideo): void => {
    setFailedVideo(video);
    navigation.setParams({videoId: undefined});
  };
  const videoId = route.params?.videoId;
  if (videoId) return <UploadStatusPage videoId={videoId} authors={authors} onStartOver={showForm} />;

  const defaultAuthor = authors.find((author) => author.hasPostingConsent);
  if (defaultAuthor) {
    return <UploadForm authors={authors} defaultAuthor={defaultAuthor} failedVideo={failedVideo} onQueued={(id) => navigation.setParams({videoId: id})} />;
  }

  const explanation: Omit<EmptyStateProps, 'icon'> = member.role === 'athlete'
    ? {title: 'Ask a parent first', text: 'A parent or guardian needs to turn on video posting for you. They’ll find it under Family in their own account.'}
    : {
        title: 'Post for your athlete',
        text: 'Clips appear under your child’s first name and initial. Add your child under Family and, if they’re under 13, turn on video posting.',
        action: {label: 'Open Family', onPress: () => navigation.navigate('Family')},
      };
  return (
    <Page title="Post a clip" leading="close">
      <ScrollArea isRefreshable>
        <QueryView query={query}>{() => <EmptyState icon="account-child-outline" {...explanation} />}</QueryView>
      </ScrollArea>
    </Page>
  );
};
