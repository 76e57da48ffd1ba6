import {type ServerContext} from '#server/ServerContext';
import {countOpenProblemReports} from '#server/services/BookingService/problemReports';
import {countReportedReviews} from '#server/services/ReviewService/reviewReports';
import {countReportedVideos} from '#server/services/VideoService/videoModeration';
import {countQueuedDocuments, listQueuedDocuments, type QueuedDocument} from './documentQueues';
import {countOwedRefunds} from './refundQueue';

interface DeskOverview {
  counts: Record<'flagged' | 'automatic' | 'problems' | 'refunds' | 'reviews' | 'videos', number>;
  oldestDocument: QueuedDocument | null;
}

export async function getDeskOverview(context: ServerContext): Promise<DeskOverview> {
  const [documentCounts, problems, refunds, reviews, videos, [oldestDocument = null]] = await Promise.all([
    countQueuedDocuments(context),
    countOpenProblemReports(context),
    countOwedRefunds(context),
    countReportedReviews(context),
    countReportedVideos(context),
    listQueuedDocuments(context, 'flagged', 1),
  ]);
  return {counts: {...documentCounts, problems, refunds, reviews, videos}, oldestDocument};
}
