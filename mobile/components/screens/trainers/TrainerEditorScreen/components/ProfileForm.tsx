import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {type OwnTrainerProfile} from '@/generated/types.gen';
import {useProfileForm} from '../useProfileForm';
import {ListingChecklist} from './ListingChecklist';
import {PreviewSheet} from './PreviewSheet';
import {ExperienceFields, IntroductionFields, RateFields, SportFields} from './ProfileFields';

export const EDITOR_TITLE = 'Trainer profile';

export const ProfileForm: FC<{ownProfile: OwnTrainerProfile}> = ({ownProfile}) => {
  const form = useProfileForm(ownProfile);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <FormPage
      form={form}
      title={EDITOR_TITLE}
      submitLabel="Save profile"
      actions={<Button variant="quiet" icon="eye-outline" label="Preview" className="gap-5 px-10" onPress={() => setIsPreviewOpen(true)} />}
    >
      <form.Subscribe selector={(state) => state.values}>{(values) => <ListingChecklist ownProfile={ownProfile} values={values} />}</form.Subscribe>
      <IntroductionFields form={form} name={ownProfile.profile.name} />
      <SportFields form={form} />
      <ExperienceFields form={form} />
      <RateFields form={form} />
      {isPreviewOpen && <PreviewSheet profile={ownProfile.profile} values={form.state.values} onClose={() => setIsPreviewOpen(false)} />}
    </FormPage>
  );
};
