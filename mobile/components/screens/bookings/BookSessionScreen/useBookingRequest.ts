import {type ErrorBody} from '@repside/contract/errors';
import {type BookingRequest} from '@repside/contract/inputs/bookings';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {requestBookingMutation, withdrawBookingMutation} from '@/generated/@tanstack/react-query.gen';
import {type BookingDetail} from '@/generated/types.gen';
import {type BankCheck, useBankCheck} from '@/hooks/useBankCheck';
import {parseRequestError} from '@/utils/requestErrors';

export interface BookingRequestState {
  sendRequest(body: BookingRequest): void;
  /** True from sending until the request fails, including any 3-D Secure step. */
  isInProgress: boolean;
  /** True while the request may occupy its own slot: in progress, or after a failure in which only the reply may have been lost. */
  mayHoldSlot: boolean;
  /** The latest refusal, unless it concerns the address. */
  failure: ErrorBody | undefined;
  addressError: string | undefined;
  clearFailure(): void;
  /** Set while the card's bank waits for 3-D Secure. */
  bankStep: {isPending: boolean; onConfirm(): void; onClose(): void} | undefined;
}

/** Sends a booking request and takes it through 3-D Secure when the bank asks for it. */
export function useBookingRequest(onRequested: () => void): BookingRequestState {
  const [failure, setFailure] = useState<ErrorBody>();
  const [bankCheck, setBankCheck] = useState<BankCheck>();
  const handlers = {
    meta: {skipErrorToast: true},
    onSuccess({id, authenticationUrl}: BookingDetail): void {
      if (authenticationUrl) setBankCheck({bookingId: id, authenticationUrl});
      else onRequested();
    },
    onError(error: unknown): void {
      setBankCheck(undefined);
      setFailure(parseRequestError(error));
    },
  };
  const request = useMutation({...requestBookingMutation(), ...handlers});
  const authentication = useBankCheck(handlers);
  const withdrawal = useMutation(withdrawBookingMutation());
  const isInProgress = request.isPending || bankCheck !== undefined || withdrawal.isPending;
  const addressError = failure?.fieldErrors?.address;

  return {
    sendRequest(body) {
      setFailure(undefined);
      request.mutate({body});
    },
    isInProgress,
    mayHoldSlot: isInProgress || failure?.code === 'unavailable',
    failure: addressError ? undefined : failure,
    addressError,
    clearFailure: () => setFailure(undefined),
    bankStep: bankCheck && {
      isPending: authentication.isPending,
      onConfirm: () => authentication.mutate(bankCheck),
      onClose() {
        withdrawal.mutate({path: {id: bankCheck.bookingId}});
        setBankCheck(undefined);
      },
    },
  };
}
