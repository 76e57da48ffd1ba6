import {useMutation, type UseMutationOptions, type UseMutationResult} from '@tanstack/react-query';
import {resumeBooking} from '@/generated/sdk.gen';
import {type BookingDetail} from '@/generated/types.gen';
import {openProcessorPage} from '@/utils/device/openProcessorPage';

export interface BankCheck {
  bookingId: string;
  authenticationUrl: string;
}

/** Opens the 3-D Secure page, then asks the server for the outcome. The booking stays `authorizing` if the user left the page unfinished. */
export const useBankCheck = (options: UseMutationOptions<BookingDetail, Error, BankCheck> = {}): UseMutationResult<BookingDetail, Error, BankCheck> =>
  useMutation({
    ...options,
    async mutationFn({bookingId, authenticationUrl}) {
      await openProcessorPage(async () => authenticationUrl);
      return (await resumeBooking({path: {id: bookingId}})).data;
    },
  });
