import {playerInvitationSchema} from '@repside/contract/inputs/teams';
import {INVITATION_TTL_DAYS} from '@repside/contract/teams';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {EmailField} from '@/components/blocks/EmailField/EmailField';
import {FormPage} from '@/components/blocks/FormPage/FormPage';
import {TextField} from '@/components/blocks/TextField/TextField';
import {TeamPageTitle} from '@/components/screens/teams/shared/TeamPageTitle';
import {inviteTeamPlayer} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {type ScreenProps} from '@/routes/defineScreen';
import {showToast} from '@/utils/toasts';

export const PlayerInvitationScreen: FC<ScreenProps<'PlayerInvitation'>> = ({navigation, route}) => {
  const {teamId} = route.params;
  const form = useRequestForm({
    defaultValues: {name: '', email: ''},
    schema: playerInvitationSchema,
    sendRequest: (body) => inviteTeamPlayer({path: {id: teamId}, body}),
    onSuccess(result, {email}) {
      showToast({kind: 'success', title: `Invitation sent to ${email}`});
      navigation.popTo('Team', {teamId, section: 'roster'});
    },
  });
  return (
    <FormPage leading="close" title={<TeamPageTitle title="Invite a player" teamId={teamId} />} form={form} submitLabel="Send invitation">
      <form.Field name="name">{(field) => <TextField label="Player’s full name" autoCapitalize="words" {...bindField(field)} />}</form.Field>
      <form.Field name="email">{(field) => <EmailField label="Guardian’s e-mail" {...bindField(field)} />}</form.Field>
      <Callout text={`We hold the place for ${INVITATION_TTL_DAYS} days. A family that joins with this address is accepted automatically. A minor’s own address may not get the invitation.`} />
    </FormPage>
  );
};
