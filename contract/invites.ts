export const INVITE_DIRECTIONS = ['received', 'sent'] as const;
export const INVITE_STATUSES = ['pending', 'accepted', 'declined', 'expired'] as const;

/** One row of the Invites screen, which merges team, facility and family invitations. */
export interface InviteItem {
  id: string;
  direction: (typeof INVITE_DIRECTIONS)[number];
  title: string;
  subtitle: string;
  status: (typeof INVITE_STATUSES)[number];
  /** The screen on which the viewer answers or manages the invitation, such as `/teams/<id>`. */
  path: string;
  createdAt: Date;
}
