import {type ServerContext} from '#server/ServerContext';
import {type Notice, sendNotice} from '#server/services/NoticeService/sendNotice';

type FamilyNotice = Pick<Notice, 'type' | 'title' | 'text'> & Partial<Pick<Notice, 'userIds'>>;

export const FAMILY_PATH = '/family';

/** Goes to the child and their guardians unless `userIds` is given. It cannot be muted. */
export const sendFamilyNotice = (transaction: ServerContext, childId: string, notice: FamilyNotice): Promise<void> =>
  sendNotice(transaction, {userIds: [childId], category: 'account', refId: childId, path: FAMILY_PATH, ...notice});
