import {type BookingDetail} from '@/generated/types.gen';

export interface BookingSheetProps {
  booking: BookingDetail;
  onClose(): void;
}
