import {cleanCredentials} from '@repside/contract/inputs/trainers';
import {type FC} from 'react';
import {View} from 'react-native';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TrainerCard} from '@/components/blocks/TrainerCard/TrainerCard';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';
import {HERO_GRADIENT} from '@/theme/palettes';
import {ExperienceCard} from '../../ExperienceCard/ExperienceCard';
import {ProfileSummary} from '../../ProfileSummary/ProfileSummary';
import {SpecialtiesCard} from '../../SpecialtiesCard/SpecialtiesCard';
import {type ProfileValues} from '../useProfileForm';

/** Shows the form's current values, saved or not, as families will see them once the trainer is listed. */
export const PreviewSheet: FC<{profile: TrainerProfile; values: ProfileValues; onClose(): void}> = ({profile, values, onClose}) => {
  const trainer: TrainerProfile = {
    ...profile,
    ...values,
    isListed: true,
    avatarUrl: values.avatarImageId && `/images/${values.avatarImageId}`,
    credentials: cleanCredentials(values.credentials),
    hourlyRateCents: values.hourlyRateCents || 0,
  };
  return (
    <Sheet title="Preview" onClose={onClose}>
      <View className="-mx-20 -mt-5 gap-10 bg-page p-15">
        <Typography variant="label" tone="muted">In search</Typography>
        <TrainerCard trainer={{...trainer, nextFreeAt: trainer.nextFreeAt ?? undefined}} />
        <Typography variant="label" tone="muted" className="pt-5">Your profile</Typography>
        <View className="-mx-15 bg-black p-15">
          <Gradient colors={HERO_GRADIENT} />
          <ProfileSummary trainer={trainer} />
        </View>
        {trainer.specialties.length > 0 || trainer.headline || trainer.bio ? <SpecialtiesCard trainer={trainer} /> : null}
        <ExperienceCard trainer={trainer} />
      </View>
    </Sheet>
  );
};
