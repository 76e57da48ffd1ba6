import {advanceBookingJob} from '#server/services/BookingService/applyTransition';
import {advanceBooking} from '#server/services/BookingService/bookingActions';
import {handleJob, type JobHandler} from './JobHandler';

export const bookingJobs: JobHandler[] = [
  handleJob(advanceBookingJob, advanceBooking),
];
