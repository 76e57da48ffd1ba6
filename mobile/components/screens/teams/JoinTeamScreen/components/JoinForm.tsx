import {inviteCodeSchema, joinTeamSchema} from '@repside/contract/inputs/teams';
import {useStore} from '@tanstack/react-form';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {AthletePicker} from '@/components/blocks/AthletePicker/AthletePicker';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {TeamHeading} from '@/components/screens/teams/shared/TeamHeading';
import {getTeamByCodeOptions} from '@/generated/@tanstack/react-query.gen';
import {joinTeam} from '@/generated/sdk.gen';
import {type HouseholdAthlete} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {parseRequestError} from '@/utils/requestErrors';

interface JoinFormProps {
  athletes: HouseholdAthlete[];
  initialCode: string;
  onJoined(teamId: string): void;
}

export const JoinForm: FC<JoinFormProps> = ({athletes, initialCode, onJoined}) => {
  const member = useMember();
  const form = useRequestForm({
    // With several children there is no default, so that the wrong child's details never reach a coach by accident.
    defaultValues: {code: initialCode, athleteId: athletes.length === 1 ? athletes[0]?.id : undefined},
    schema: joinTeamSchema,
    sendRequest: (body) => joinTeam({body}),
    onSuccess: ({data}) => onJoined(data.teamId),
  });
  const code = useStore(form.store, (state) => inviteCodeSchema.safeParse(state.values.code).data);
  // Every lookup counts towards the limit on guessing, so it is never repeated in the background.
  const teamQuery = useQuery({
    ...getTeamByCodeOptions({path: {code: code ?? ''}}),
    enabled: code !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    meta: {skipRefresh: true, skipPersistence: true},
  });
  const lookupError = teamQuery.error ? parseRequestError(teamQuery.error).message : undefined;

  return (
    <Page title="Join a team" footer={<FormButton form={form} label="Join team" />}>
      <ScrollArea className="gap-15">
        {athletes.some(({id}) => id !== member.id) && (
          <form.Field name="athleteId">
            {(field) => <View><AthletePicker athletes={athletes} {...bindField(field)} /><FieldError message={bindField(field).error} /></View>}
          </form.Field>
        )}
        <form.Field name="code">
          {(field) => (
            <TextField
              label="Team code"
              hint="8 letters and numbers, from the coach"
              autoCapitalize="characters"
              autoCorrect={false}
              onSubmitEditing={() => form.handleSubmit()}
              {...bindField(field)}
              error={bindField(field).error ?? lookupError}
            />
          )}
        </form.Field>
        {teamQuery.data && (
          <Card>
            <TeamHeading team={teamQuery.data} trailing={<Icon name="check-circle" tone="good" />} />
            <Typography tone="muted">Coached by {teamQuery.data.coachName}</Typography>
          </Card>
        )}
        <Callout text="The team’s coaches will see the player’s name, birth date and guardians’ e-mail addresses. Teammates see the name, photo, number, position and answers to events." />
      </ScrollArea>
    </Page>
  );
};
