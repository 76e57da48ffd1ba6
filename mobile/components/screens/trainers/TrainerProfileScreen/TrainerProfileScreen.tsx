import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {VideoStrip} from '@/components/blocks/VideoStrip/VideoStrip';
import {getTrainerOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {ExperienceCard} from '../ExperienceCard/ExperienceCard';
import {ProfileSummary} from '../ProfileSummary/ProfileSummary';
import {SpecialtiesCard} from '../SpecialtiesCard/SpecialtiesCard';
import {LocationsCard} from './components/LocationsCard';
import {ProfileActions} from './components/ProfileActions';
import {ProfileFooter} from './components/ProfileFooter';
import {ProfileFrame} from './components/ProfileFrame';
import {ReviewsCard} from './components/ReviewsCard';
import {VerifiedCard} from './components/VerifiedCard';
import {WeekCard} from './components/WeekCard';

export const TrainerProfileScreen: FC<ScreenProps<'TrainerProfile'>> = ({route}) => {
  const query = useQuery(getTrainerOptions({path: {id: route.params.trainerId}}));
  const profile = isAccessDenied(query.error) ? undefined : query.data;
  return (
    <ProfileFrame
      title={profile?.name}
      actions={profile?.isListed && <ProfileActions trainer={profile} />}
      summary={profile && <ProfileSummary trainer={profile} />}
      footer={profile && <ProfileFooter trainer={profile} />}
    >
      <QueryView query={query}>
        {(trainer) => (
          <>
            {!trainer.isListed && <Callout variant="waiting" title="Only you can see this" text="Edit your profile to see what’s left before you appear." />}
            {trainer.specialties.length > 0 && <SpecialtiesCard trainer={trainer} />}
            <WeekCard trainer={trainer} />
            <ReviewsCard trainer={trainer} />
            <VideoStrip videos={trainer.videos} />
            {trainer.isListed && <VerifiedCard trainerName={trainer.name} />}
            <ExperienceCard trainer={trainer} />
            <LocationsCard trainer={trainer} />
          </>
        )}
      </QueryView>
    </ProfileFrame>
  );
};
