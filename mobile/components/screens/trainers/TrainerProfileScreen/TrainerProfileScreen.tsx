import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {VideoStrip} from '@/components/blocks/VideoStrip/VideoStrip';
import {getTrainerOptions} from '@/generated/@tanstack/react-query.gen';
import {useGoBack} from '@/hooks/useGoBack';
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
  const goBack = useGoBack();
  if (isAccessDenied(query.error)) {
    const text = 'They aren’t taking bookings on Repside right now, or the link is wrong.';
    return (
      <Page title="Trainer">
        <ScrollArea isRefreshable>
          <EmptyState icon="account-off-outline" title="We couldn’t find that trainer" text={text} action={{label: 'Go back', onPress: goBack}} />
        </ScrollArea>
      </Page>
    );
  }

  const profile = query.data;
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
            {!trainer.isListed && <Callout variant="waiting" title="Only you can see this" text="Tap Edit profile to see what’s left." />}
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
