import {type TrainerProfileInput, trainerProfileInputSchema} from '@repside/contract/inputs/trainers';
import {type Gender} from '@repside/contract/trainers';
import {useQueryClient} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import {getOwnTrainerProfileQueryKey} from '@/generated/@tanstack/react-query.gen';
import {saveOwnTrainerProfile} from '@/generated/sdk.gen';
import {type OwnTrainerProfile} from '@/generated/types.gen';
import {useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';

export type ProfileValues = Omit<TrainerProfileInput, 'gender' | 'hourlyRateCents'> & {gender: Gender | null; hourlyRateCents: number | undefined};
export type ProfileFormApi = ReturnType<typeof useRequestForm<ProfileValues, TrainerProfileInput, OwnTrainerProfile>>;

const buildValues = ({profile, avatarImageId}: OwnTrainerProfile): ProfileValues => ({
  ...pick(profile, ['headline', 'bio', 'sports', 'specialties', 'minAge', 'maxAge', 'levels', 'experienceYears', 'credentials', 'gender', 'travelRadiusMi']),
  hourlyRateCents: profile.hourlyRateCents || undefined,
  avatarImageId,
});

export function useProfileForm(ownProfile: OwnTrainerProfile): ProfileFormApi {
  const queryClient = useQueryClient();
  const form: ProfileFormApi = useRequestForm({
    defaultValues: buildValues(ownProfile),
    schema: trainerProfileInputSchema,
    sendRequest: async (body) => (await saveOwnTrainerProfile({body})).data,
    onSuccess(savedProfile) {
      queryClient.setQueryData(getOwnTrainerProfileQueryKey(), savedProfile);
      form.reset(buildValues(savedProfile));
      showToast({kind: 'success', title: 'Profile saved'});
    },
  });
  return form;
}
