import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {type Video} from '@/generated/types.gen';
import {Card} from '../Card/Card';
import {ChipCarousel} from '../ChipCarousel/ChipCarousel';
import {TextLink} from '../TextLink/TextLink';
import {VideoTile} from '../VideoTile/VideoTile';

/** A card with one author's newest videos. Renders nothing when there are none. */
export const VideoStrip: FC<{videos: Video[]}> = ({videos}) => {
  const navigation = useNavigation();
  const authorId = videos[0]?.author.id;
  if (!authorId) return null;
  return (
    <Card title="Videos" trailing={<TextLink label="All videos" onPress={() => navigation.navigate('AuthorVideos', {authorId})} />}>
      <ChipCarousel>{videos.map((video) => <VideoTile key={video.id} video={video} className="h-190 w-122" />)}</ChipCarousel>
    </Card>
  );
};
