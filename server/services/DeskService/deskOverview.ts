import {type ServerContext} from '#server/ServerContext';
import {countOpenProblemReports} from '#server/services/BookingService/problemReports';
import {countReportedReviews} from '#server/services/ReviewService/reviewReports';
import {countReportedVideos} from '#server/services/VideoService/videoModeration';
import {countQueuedDocuments, listQueuedDocuments, type QueuedDocument} from './documentQueues';

interface DeskOverview {
  counts: Record<'flagged' | 'automatic' | 'problems' | 'reviews' | 'videos', number>;
  oldestDocument: QueuedDocument | null;
}

export async function getDeskOverview(context: ServerContext): Promise<DeskOverview> {
  const [documentCounts, problems, reviews, videos, [oldestDocument = null]] = await Promise.all([
    countQueuedDocuments(context),
    countOpenProblemReports(context),
    countReportedReviews(context),
    countReportedVideos(context),
    listQueuedDocuments(context, 'flagged', 1),
  ]);
  return {counts: {...documentCounts, problems, reviews, videos}, oldestDocument};
}
