import {AuditLogScreen} from '@/components/screens/desk/AuditLogScreen/AuditLogScreen';
import {DocumentCaseScreen} from '@/components/screens/desk/DocumentCaseScreen/DocumentCaseScreen';
import {AutomaticApprovalsScreen, FlaggedDocumentsScreen} from '@/components/screens/desk/DocumentQueueScreen/DocumentQueueScreen';
import {OwedRefundsScreen} from '@/components/screens/desk/OwedRefundsScreen/OwedRefundsScreen';
import {ProblemReportsScreen} from '@/components/screens/desk/ProblemReportsScreen/ProblemReportsScreen';
import {ReportedReviewsScreen} from '@/components/screens/desk/ReportedReviewsScreen/ReportedReviewsScreen';
import {ReportedVideosScreen} from '@/components/screens/desk/ReportedVideosScreen/ReportedVideosScreen';
import {TrainerDirectoryScreen} from '@/components/screens/desk/TrainerDirectoryScreen/TrainerDirectoryScreen';
import {TrainerRecordScreen} from '@/components/screens/desk/TrainerRecordScreen/TrainerRecordScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    FlaggedDocuments: undefined;
    AutomaticApprovals: undefined;
    DocumentCase: {documentId: string};
    ProblemReports: undefined;
    OwedRefunds: undefined;
    ReportedReviews: undefined;
    ReportedVideos: undefined;
    TrainerDirectory: undefined;
    TrainerRecord: {trainerId: string};
    AuditLog: {userId?: string} | undefined;
  }
}

const audience = ['admin'] as const;

export const deskScreens = [
  defineScreen({name: 'FlaggedDocuments', component: FlaggedDocumentsScreen, path: 'desk/documents', audience}),
  defineScreen({name: 'AutomaticApprovals', component: AutomaticApprovalsScreen, path: 'desk/approvals', audience}),
  defineScreen({name: 'DocumentCase', component: DocumentCaseScreen, path: 'desk/documents/:documentId', audience}),
  defineScreen({name: 'ProblemReports', component: ProblemReportsScreen, path: 'desk/problems', audience}),
  defineScreen({name: 'OwedRefunds', component: OwedRefundsScreen, path: 'desk/refunds', audience}),
  defineScreen({name: 'ReportedReviews', component: ReportedReviewsScreen, path: 'desk/reviews', audience}),
  defineScreen({name: 'ReportedVideos', component: ReportedVideosScreen, path: 'desk/videos', audience}),
  defineScreen({name: 'TrainerDirectory', component: TrainerDirectoryScreen, path: 'desk/trainers', audience, menu: {label: 'Trainers', icon: 'account-search-outline'}}),
  defineScreen({name: 'TrainerRecord', component: TrainerRecordScreen, path: 'desk/trainers/:trainerId', audience}),
  defineScreen({name: 'AuditLog', component: AuditLogScreen, path: 'desk/audit', audience, menu: {label: 'Audit log', icon: 'history'}}),
];
