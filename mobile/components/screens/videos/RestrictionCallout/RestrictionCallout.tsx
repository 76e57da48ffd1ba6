import {getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {type PostingAuthor} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';

export const isRestricted = (author: PostingAuthor): boolean => !author.hasPostingConsent || !author.isListed;

/** Explains why nobody else can see a restricted author's videos. */
export const RestrictionCallout: FC<{author: PostingAuthor}> = ({author}) => {
  const isOwn = useMember().id === author.id;
  if (!author.isListed) return <Callout variant="waiting" text="Only you can see your clips until your trainer profile is verified and listed." />;
  if (isOwn) return <Callout variant="waiting" text="Posting is off. A parent or guardian can turn it on for you under Family." />;
  return <Callout variant="waiting" text={`Posting is off for ${getFirstName(author.name)}, so nobody else sees their clips. You can turn it on under Family.`} />;
};
