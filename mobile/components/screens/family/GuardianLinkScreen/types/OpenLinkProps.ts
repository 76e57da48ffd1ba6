import {type GuardianInvitation, type GuardianLink} from '@/generated/types.gen';

export interface OpenLinkProps {
  token: string;
  link: GuardianLink;
  invitation: GuardianInvitation;
}
