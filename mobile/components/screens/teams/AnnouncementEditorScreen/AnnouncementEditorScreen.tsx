import {announcementInputSchema} from '@repside/contract/inputs/teams';
import {type FC} from 'react';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {TextField} from '@/components/blocks/TextField/TextField';
import {TeamPageTitle} from '@/components/screens/teams/shared/TeamPageTitle';
import {postAnnouncement} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';

export const AnnouncementEditorScreen: FC<ScreenProps<'AnnouncementEditor'>> = ({navigation, route}) => {
  const {teamId} = route.params;
  const form = useRequestForm({
    defaultValues: {text: '', isPinned: false},
    schema: announcementInputSchema,
    sendRequest: (body) => postAnnouncement({path: {id: teamId}, body}),
    onSuccess: () => navigation.popTo('Team', {teamId, section: 'news'}),
  });
  return (
    <FormPage leading="close" title={<TeamPageTitle title="New announcement" teamId={teamId} />} form={form} submitLabel="Send to the team">
      <form.Field name="text">
        {(field) => (
          <TextField multiline label="Announcement" placeholder="What should the team know?" hint="Players and guardians get a push and an e-mail" {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="isPinned">{(field) => <SwitchRow label="Pin it" hint="Stays at the top of the news" {...bindField(field)} />}</form.Field>
    </FormPage>
  );
};
