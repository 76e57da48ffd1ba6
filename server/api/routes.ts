import {accountRoutes} from './account/accountRoutes';
import {activityRoutes} from './activities/activityRoutes';
import {agendaRoutes} from './agenda/agendaRoutes';
import {authRoutes} from './auth/authRoutes';
import {availabilityRoutes} from './availability/availabilityRoutes';
import {slotRoutes} from './availability/slotRoutes';
import {bookingActionRoutes} from './bookings/bookingActionRoutes';
import {bookingRoutes} from './bookings/bookingRoutes';
import {cardRoutes} from './cards/cardRoutes';
import {deskRefundRoutes} from './desk/deskRefundRoutes';
import {deskReportRoutes} from './desk/deskReportRoutes';
import {deskRoutes} from './desk/deskRoutes';
import {deskTrainerRoutes} from './desk/deskTrainerRoutes';
import {facilityLinkRoutes} from './facilities/facilityLinkRoutes';
import {facilityMetricRoutes} from './facilities/facilityMetricRoutes';
import {facilityRosterRoutes} from './facilities/facilityRosterRoutes';
import {facilityRoutes} from './facilities/facilityRoutes';
import {facilitySpaceRoutes} from './facilities/facilitySpaceRoutes';
import {childRoutes} from './family/childRoutes';
import {familyRoutes} from './family/familyRoutes';
import {guardianLinkRoutes} from './family/guardianLinkRoutes';
import {healthRoutes} from './health/healthRoutes';
import {householdRoutes} from './household/householdRoutes';
import {imageRoutes} from './images/imageRoutes';
import {inviteRoutes} from './invites/inviteRoutes';
import {payoutRoutes} from './payouts/payoutRoutes';
import {realtimeRoutes} from './realtime/realtimeRoutes';
import {reviewRoutes} from './reviews/reviewRoutes';
import {searchRoutes} from './search/searchRoutes';
import {teamAnnouncementRoutes} from './teams/teamAnnouncementRoutes';
import {teamCsvRoutes} from './teams/teamCsvRoutes';
import {teamEventRoutes} from './teams/teamEventRoutes';
import {teamRosterRoutes} from './teams/teamRosterRoutes';
import {teamRoutes} from './teams/teamRoutes';
import {teamStaffRoutes} from './teams/teamStaffRoutes';
import {teamTrainerRoutes} from './teams/teamTrainerRoutes';
import {trainerHomeRoutes} from './trainerHome/trainerHomeRoutes';
import {favouriteRoutes} from './trainers/favouriteRoutes';
import {trainerRoutes} from './trainers/trainerRoutes';
import {verificationRoutes} from './verification/verificationRoutes';
import {blockedAuthorRoutes} from './videos/blockedAuthorRoutes';
import {feedRoutes} from './videos/feedRoutes';
import {managedVideoRoutes} from './videos/managedVideoRoutes';
import {videoMediaRoutes} from './videos/videoMediaRoutes';
import {videoUploadRoutes} from './videos/videoUploadRoutes';
import {webhookRoutes} from './webhooks/webhookRoutes';
import {type Route} from './defineRoute';

export const routes: Route[] = [
  ...accountRoutes,
  ...activityRoutes,
  ...agendaRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...blockedAuthorRoutes,
  ...bookingActionRoutes,
  ...bookingRoutes,
  ...cardRoutes,
  ...childRoutes,
  ...deskRefundRoutes,
  ...deskReportRoutes,
  ...deskRoutes,
  ...deskTrainerRoutes,
  ...facilityLinkRoutes,
  ...facilityMetricRoutes,
  ...facilityRosterRoutes,
  ...facilityRoutes,
  ...facilitySpaceRoutes,
  ...familyRoutes,
  ...favouriteRoutes,
  ...feedRoutes,
  ...guardianLinkRoutes,
  ...healthRoutes,
  ...householdRoutes,
  ...imageRoutes,
  ...inviteRoutes,
  ...managedVideoRoutes,
  ...payoutRoutes,
  ...realtimeRoutes,
  ...reviewRoutes,
  ...searchRoutes,
  ...slotRoutes,
  ...teamAnnouncementRoutes,
  ...teamCsvRoutes,
  ...teamEventRoutes,
  ...teamRosterRoutes,
  ...teamRoutes,
  ...teamStaffRoutes,
  ...teamTrainerRoutes,
  ...trainerHomeRoutes,
  ...trainerRoutes,
  ...verificationRoutes,
  ...videoMediaRoutes,
  ...videoUploadRoutes,
  ...webhookRoutes,
];
