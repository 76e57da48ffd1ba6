import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {listManagedVideosInfiniteOptions, listPostingAuthorsOptions} from '@/generated/@tanstack/react-query.gen';
import {type ManagedVideo} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {DeleteVideoSheet} from '../DeleteVideoSheet/DeleteVideoSheet';
import {isRestricted, RestrictionCallout} from '../RestrictionCallout/RestrictionCallout';
import {CaptionSheet} from './components/CaptionSheet';
import {ManagedVideoCard} from './components/ManagedVideoCard';

export const MyVideosScreen: FC<ScreenProps<'MyVideos'>> = ({navigation}) => {
  const query = useInfiniteQuery({...listManagedVideosInfiniteOptions(), ...CURSOR_PAGING});
  const {data: authors = []} = useQuery(listPostingAuthorsOptions());
  const listedAuthorIds = query.data?.pages.flatMap((page) => page.items.map((video) => video.authorId)) ?? [];
  const restrictedAuthors = authors.filter((author) => isRestricted(author) && listedAuthorIds.includes(author.id));
  const [sheet, setSheet] = useState<{kind: 'caption' | 'delete'; video: ManagedVideo}>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Page title="My videos" footer={<Button icon="video-plus-outline" label="Post a clip" onPress={() => navigation.navigate('UploadVideo')} />}>
      <PagedList
        query={query}
        header={restrictedAuthors.length > 0 ? <>{restrictedAuthors.map((author) => <RestrictionCallout key={author.id} author={author} />)}</> : undefined}
        renderItem={(video) => (
          <ManagedVideoCard video={video} onEdit={() => setSheet({kind: 'caption', video})} onDelete={() => setSheet({kind: 'delete', video})} />
        )}
        empty={{icon: 'video-outline', title: 'No videos yet', text: 'Post a drill or a highlight, and follow its likes here.'}}
      />
      {sheet?.kind === 'caption' && <CaptionSheet video={sheet.video} onClose={closeSheet} />}
      {sheet?.kind === 'delete' && <DeleteVideoSheet video={sheet.video} onClose={closeSheet} onDeleted={closeSheet} />}
    </Page>
  );
};
