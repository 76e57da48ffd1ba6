import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {TrainerCard} from '@/components/blocks/TrainerCard/TrainerCard';
import {listFavouritesInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type FavouriteTrainer} from '@/generated/types.gen';
import {usePalette} from '@/hooks/usePalette';
import {useSetFavourite} from '@/hooks/useSetFavourite';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {showToast} from '@/utils/toasts';
import {FavouriteButton} from '../FavouriteButton/FavouriteButton';

export const FavouritesScreen: FC = () => {
  const navigation = useNavigation();
  const palette = usePalette();
  const setFavourite = useSetFavourite();
  const query = useInfiniteQuery({...listFavouritesInfiniteOptions(), ...CURSOR_PAGING});
  const removeTrainer = ({id: trainerId, name}: FavouriteTrainer): void => {
    setFavourite({trainerId, isFavourite: false});
    showToast({kind: 'success', title: `Removed ${name}`, text: 'Tap to undo', onPress: () => setFavourite({trainerId, isFavourite: true})});
  };
  return (
    <Page title="Favourites">
      <PagedList
        query={query}
        renderItem={(trainer) => (
          <View>
            <TrainerCard hasCornerControl trainer={trainer} onPress={() => navigation.navigate('TrainerProfile', {trainerId: trainer.id})} />
            <FavouriteButton
              isFavourite
              trainerName={trainer.name}
              color={palette.link}
              className="absolute bottom-4 right-4"
              onPress={() => removeTrainer(trainer)}
            />
          </View>
        )}
        empty={{
          icon: 'heart-outline',
          title: 'No favourites yet',
          text: 'Tap the heart on a trainer’s profile to keep them here with their next free time.',
          action: {label: 'Find a trainer', onPress: () => navigation.navigate('Tabs', {screen: 'Discover'})},
        }}
      />
    </Page>
  );
};
