import {profileSchema} from '@repside/contract/inputs/account';
import {ADULT_AGE} from '@repside/contract/people';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {updateProfile} from '@/generated/sdk.gen';
import {useMember} from '@/hooks/useAccount';
import {ProfileForm} from '../ProfileForm/ProfileForm';

export const EditProfileScreen: FC = () => {
  const member = useMember();
  return (
    <ProfileForm title="Edit profile" profile={member} canEditBirthDate={member.age >= ADULT_AGE} schema={profileSchema} sendRequest={(body) => updateProfile({body})}>
      {member.role === 'trainer' && (
        <Callout variant="waiting" text="A new name or birth date starts your verification again. Your profile is hidden until it passes." />
      )}
    </ProfileForm>
  );
};
