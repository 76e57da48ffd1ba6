import {getFirstName} from '@repside/contract/people';
import {SPORT_LABELS} from '@repside/contract/sports';
import {type VideoRow} from '#server/db/schema/videos';
import {type ServerContext} from '#server/ServerContext';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {getUser} from '#server/services/UserService/getAccount';

const NOTICES = {
  video_published: {title: 'Clip published', outcome: 'is ready to watch.'},
  video_failed: {title: 'Clip not posted', outcome: 'couldn’t be posted.'},
  video_hidden: {title: 'Clip under review', outcome: 'was reported, and is hidden until we’ve looked at it.'},
  video_restored: {title: 'Clip restored', outcome: 'passed our review and can be watched again.'},
  video_removed: {title: 'Clip removed', outcome: 'was removed after a review, because it isn’t suitable for Repside.'},
  video_taken_down: {title: 'Clip taken down', outcome: 'was taken down by a parent or guardian.'},
};

/** Names the author in the third person, because their guardians receive the same text. */
export async function sendVideoNotice(transaction: ServerContext, type: keyof typeof NOTICES, video: VideoRow): Promise<void> {
  const author = await getUser(transaction, video.authorId);
  const {title, outcome} = NOTICES[type];
  const subject = `${getFirstName(author.name)}’s ${SPORT_LABELS[video.sport].toLowerCase()} clip`;
  const text = [subject, outcome, video.failureReason].filter(Boolean).join(' ');
  await sendNotice(transaction, {userIds: [author.id], category: 'videos', type, refId: video.id, title, text, path: '/my-videos'});
}
