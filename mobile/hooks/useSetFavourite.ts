import {type InfiniteData, useMutation, useQueryClient} from '@tanstack/react-query';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {getTrainerQueryKey, listFavouritesInfiniteQueryKey} from '@/generated/@tanstack/react-query.gen';
import {addFavourite, removeFavourite} from '@/generated/sdk.gen';
import {type ListFavouritesResponse, type TrainerProfile} from '@/generated/types.gen';

type FavouritePages = InfiniteData<ListFavouritesResponse>;

interface FavouriteChange {
  trainerId: string;
  isFavourite: boolean;
}

const MUTATION_KEY = ['favourite'];

const omitTrainer = (data: FavouritePages, trainerId: string): FavouritePages =>
  ({...data, pages: data.pages.map((page) => ({...page, items: page.items.filter(({id}) => id !== trainerId)}))});

/** Updates the cached profile and list at once, sends changes in order, and rolls a failed one back. */
export function useSetFavourite(): (change: FavouriteChange) => void {
  const queryClient = useQueryClient();
  const listKey = listFavouritesInfiniteQueryKey();
  const getProfileKey = (trainerId: string): unknown[] => getTrainerQueryKey({path: {id: trainerId}});
  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: {id: 'favourite'},
    meta: {skipRefresh: true},
    mutationFn: ({trainerId, isFavourite}: FavouriteChange) => (isFavourite ? addFavourite : removeFavourite)({path: {id: trainerId}}),
    async onMutate({trainerId, isFavourite}) {
      void impactAsync(ImpactFeedbackStyle.Light);
      const profileKey = getProfileKey(trainerId);
      await Promise.all([listKey, profileKey].map((queryKey) => queryClient.cancelQueries({queryKey})));
      const snapshots = [listKey, profileKey].map((queryKey) => ({queryKey, data: queryClient.getQueryData(queryKey)}));
      queryClient.setQueryData<TrainerProfile>(profileKey, (profile) => profile && {...profile, isFavourite});
      if (!isFavourite) queryClient.setQueryData<FavouritePages>(listKey, (data) => data && omitTrainer(data, trainerId));
      return snapshots;
    },
    onError(error, change, snapshots = []) {
      for (const {queryKey, data} of snapshots) queryClient.setQueryData(queryKey, data);
    },
    onSettled(data, error, {trainerId}) {
      // Refetching while a later change is queued would briefly undo that change.
      if (queryClient.isMutating({mutationKey: MUTATION_KEY}) > 1) return;
      for (const queryKey of [listKey, getProfileKey(trainerId)]) void queryClient.invalidateQueries({queryKey});
    },
  }).mutate;
}
