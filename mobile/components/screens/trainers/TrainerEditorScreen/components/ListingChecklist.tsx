import {trainerProfileInputSchema} from '@repside/contract/inputs/trainers';
import {type FC} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {type OwnTrainerProfile} from '@/generated/types.gen';
import {useOpenPath} from '@/hooks/useOpenPath';
import {type ProfileValues} from '../useProfileForm';

const REQUIRED_FIELDS = [
  ['headline', 'headline'], ['bio', 'bio'], ['gender', 'gender'], ['sports', 'sports'], ['specialties', 'specialties'], ['hourlyRateCents', 'rate'],
] as const;

const VERIFICATION_TEXTS: Record<OwnTrainerProfile['verification'], string> = {
  none: 'Upload your ID and background-check certificate',
  pending: 'Your documents are being read',
  needs_review: 'Someone at Repside is looking at your documents',
  approved: 'Your documents are approved',
  rejected: 'A document was rejected. See why and upload another.',
};

const ChecklistRow: FC<{isDone: boolean; title: string; subtitle: string; onPress?(): void}> = ({isDone, ...row}) => (
  <ListRow {...row} leading={<Icon name={isDone ? 'check-circle' : 'circle-outline'} tone={isDone ? 'good' : 'muted'} />} />
);

function describeUnsavedProfile(values: ProfileValues): string {
  const labels = REQUIRED_FIELDS.filter(([name]) => !trainerProfileInputSchema.shape[name].safeParse(values[name]).success).map(([, label]) => label);
  return labels.length > 0 ? `Still needed: ${labels.join(', ')}` : 'Ready. Tap Save profile.';
}

export const ListingChecklist: FC<{ownProfile: OwnTrainerProfile; values: ProfileValues}> = ({ownProfile, values}) => {
  const {profile, verification, isSuspended, hasHours} = ownProfile;
  const openPath = useOpenPath();
  const isSaved = profile.hourlyRateCents > 0;
  const isVerified = verification === 'approved';
  const openStepCount = [!isSaved, !isVerified, isSuspended].filter(Boolean).length;
  const badge = profile.isListed ? <Badge variant="good" label="Live" /> : <Badge variant="waiting" label={`${openStepCount} left`} />;
  return (
    <Card title={profile.isListed ? 'Families can find you' : 'Before you appear'} trailing={badge}>
      <RowGroup>
        {profile.isListed && (
          <ListRow icon="account-eye-outline" title="See your profile and reviews" onPress={() => openPath(`/trainers/${profile.id}`)} />
        )}
        {!profile.isListed && <ChecklistRow isDone={isSaved} title="Fill in your profile" subtitle={isSaved ? 'Saved' : describeUnsavedProfile(values)} />}
        {!profile.isListed && (
          <ChecklistRow isDone={isVerified} title="Get verified" subtitle={VERIFICATION_TEXTS[verification]} onPress={() => openPath('/verification')} />
        )}
        {isSuspended && <ChecklistRow isDone={false} title="Your account is suspended" subtitle="You stay hidden until Repside reinstates you" />}
        {(!hasHours || profile.locations.length === 0) && (
          <ListRow icon="clock-outline" title="Add your hours and a place" subtitle="Bookings need both" onPress={() => openPath('/availability')} />
        )}
        {!values.avatarImageId && <ListRow icon="camera-outline" title="Add a photo below" subtitle="Optional. Parents like to see who they’ll meet." />}
      </RowGroup>
    </Card>
  );
};
