import {type NoticeCategory} from '@repside/contract/events';
import {type Activity} from '@/generated/types.gen';
import {type IconName} from '../Icon/Icon';

const CATEGORY_ICONS: Record<NoticeCategory, IconName> = {
  bookings: 'calendar-blank-outline',
  reminders: 'alarm',
  payouts: 'bank-outline',
  reviews: 'star-outline',
  teams: 'account-group-outline',
  facilities: 'stadium-outline',
  videos: 'video-outline',
  account: 'shield-account-outline',
};

const TYPE_ICONS: Record<string, IconName> = {
  booking_hold_succeeded: 'calendar-clock-outline',
  booking_capture_succeeded: 'calendar-check-outline',
  booking_decline: 'calendar-remove-outline',
  booking_withdraw: 'calendar-remove-outline',
  booking_expire: 'calendar-remove-outline',
  booking_family_cancel: 'calendar-remove-outline',
  booking_trainer_cancel: 'calendar-remove-outline',
  booking_propose_family_move: 'calendar-sync-outline',
  booking_propose_trainer_move: 'calendar-sync-outline',
  team_announcement: 'bullhorn-outline',
  team_joined: 'account-plus-outline',
  team_event_declined: 'account-remove-outline',
};

export const getActivityIcon = ({type, category}: Activity): IconName => TYPE_ICONS[type] ?? CATEGORY_ICONS[category];
