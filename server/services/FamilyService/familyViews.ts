import {requireRecord} from '#server/RequestError';
import {type ConsentState, getAge, getConsentState, isLocked, isMinor} from '#server/rules/accountStatus';
import {canRemoveGuardian, getRemovalDeadline, isDependent} from '#server/rules/guardianship';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {canGiveConsent} from './childConsent';
import {type GuardianInvite, listGuardianInvites} from './familyInvites';
import {type Child, type Guardian, listChildren, listGuardians, requireChild} from './familyMembers';

interface ChildSummary extends Child {
  age: number;
  avatarUrl: string | null;
  consent: ConsentState;
  removalAt: Date | null;
}

type GuardianSummary = Guardian & {avatarUrl: string | null};

interface Family {
  children: ChildSummary[];
  guardians: GuardianSummary[];
  invites: GuardianInvite[];
}

interface ChildDetail extends ChildSummary {
  allowsPosting: boolean;
  isDependent: boolean;
  canGiveConsent: boolean;
  /** The viewer must pass a card check before giving a minor a sign-in. */
  needsCardCheck: boolean;
  guardians: (GuardianSummary & {canRemove: boolean})[];
  invites: GuardianInvite[];
}

const summarizeChild = (child: Child, now: Date): ChildSummary => ({
  ...child,
  age: getAge(child, now),
  avatarUrl: isLocked(child, now) ? null : buildImageUrl(child.avatarImageId),
  consent: getConsentState(child, now),
  removalAt: getRemovalDeadline(child, now),
});

const summarizeGuardian = (guardian: Guardian): GuardianSummary => ({...guardian, avatarUrl: buildImageUrl(guardian.avatarImageId)});

/** An adult's children, or a minor's guardians. */
export async function getFamily(context: ServerContext, viewer: Viewer): Promise<Family> {
  const now = context.clock.now();
  const isAdult = !isMinor(viewer, now);
  const [children, guardians, invites] = await Promise.all([
    isAdult ? listChildren(context, viewer.id) : [],
    isAdult ? [] : listGuardians(context, viewer.id),
    listGuardianInvites(context, viewer),
  ]);
  return {children: children.map((child) => summarizeChild(child, now)), guardians: guardians.map(summarizeGuardian), invites};
}

export async function getChildDetail(context: ServerContext, viewer: Viewer, childId: string): Promise<ChildDetail> {
  const now = context.clock.now();
  const [child, guardians, invites] = await Promise.all([
    requireChild(context, viewer.id, childId),
    listGuardians(context, childId),
    listGuardianInvites(context, viewer),
  ]);
  const actor = requireRecord(guardians.find(({id}) => id === viewer.id), 'child');
  return {
    ...summarizeChild(child, now),
    allowsPosting: child.allowsPosting ?? false,
    isDependent: isDependent(child, now),
    canGiveConsent: canGiveConsent(child, viewer.id, now),
    needsCardCheck: !actor.isCardChecked,
    guardians: guardians.map((guardian) => ({...summarizeGuardian(guardian), canRemove: canRemoveGuardian(child, guardians.length, actor, guardian, now)})),
    invites: invites.filter((invite) => invite.childId === childId),
  };
}
