import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {startCardSetup} from '@/generated/sdk.gen';
import {openProcessorPage} from '@/utils/device/openProcessorPage';

/** Opens the processor's card page. The saved cards are refetched when it closes. */
export const useAddCard = (): UseMutationResult<void, Error, void> =>
  useMutation({mutationFn: () => openProcessorPage(async () => (await startCardSetup()).data.url)});
