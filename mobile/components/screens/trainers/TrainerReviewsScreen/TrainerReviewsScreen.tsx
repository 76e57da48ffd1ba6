import {getFirstName} from '@repside/contract/people';
import {formatCount} from '@repside/contract/text';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipCarousel} from '@/components/blocks/ChipCarousel/ChipCarousel';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {listTrainerReviewsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {RatingSummary, STARS_DESCENDING} from '../RatingSummary/RatingSummary';
import {ReviewItem} from '../ReviewItem/ReviewItem';

export const TrainerReviewsScreen: FC<ScreenProps<'TrainerReviews'>> = ({route}) => {
  const [stars, setStars] = useState<number>();
  const query = useInfiniteQuery({
    ...listTrainerReviewsInfiniteOptions({path: {id: route.params.trainerId}, query: {stars}}),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
  });
  const trainer = query.data?.pages[0]?.trainer;
  const showAll = (): void => setStars(undefined);
  const header = trainer && trainer.ratingCount > 0 ? (
    <>
      <Card><RatingSummary rating={trainer} /></Card>
      <ChipCarousel>
        <Chip label="All" isSelected={stars === undefined} onPress={showAll} />
        {STARS_DESCENDING.map((count) => <Chip key={count} label={formatCount(count, 'star')} isSelected={count === stars} onPress={() => setStars(count)} />)}
      </ChipCarousel>
    </>
  ) : undefined;
  return (
    <Page title={trainer ? `${getFirstName(trainer.name)}’s reviews` : 'Reviews'}>
      <PagedList
        query={query}
        header={header}
        renderItem={(review) => <Card><ReviewItem key={review.id} review={review} trainerName={trainer?.name ?? ''} /></Card>}
        empty={{
          icon: 'star-outline',
          title: stars ? `No ${stars}-star reviews` : 'No reviews yet',
          text: 'Only families who completed a session can write one.',
          action: stars ? {label: 'Show all reviews', onPress: showAll} : undefined,
        }}
      />
    </Page>
  );
};
