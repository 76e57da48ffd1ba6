import {StackActions, useNavigation} from '@react-navigation/native';
import {getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {removeTeamAssistant, removeTeamMember} from '@/generated/sdk.gen';
import {type Team} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';

interface Departure {
  id: string;
  label: string;
  consequence: string;
  sendRequest(): Promise<unknown>;
}

export const LeaveActions: FC<{team: Team}> = ({team}) => {
  const navigation = useNavigation();
  const member = useMember();
  const [selected, setSelected] = useState<Departure | null>(null);

  const departures = team.householdPlayers.map(({memberId, name}): Departure => ({
    id: memberId,
    label: member.role === 'athlete' && name === member.name ? 'Leave the team' : `Take ${getFirstName(name)} off the team`,
    consequence: 'The coaches are told, and answers and attendance are deleted. Coming back takes the code and a coach’s approval.',
    sendRequest: () => removeTeamMember({path: {id: memberId}}),
  }));
  if (team.role === 'assistant') {
    departures.push({
      id: member.id,
      label: 'Step down as assistant coach',
      consequence: 'You lose your coach’s access to the roster, contacts and schedule. Coming back takes a new invitation.',
      sendRequest: () => removeTeamAssistant({path: {id: team.id, userId: member.id}}),
    });
  }

  const leaving = useMutation({
    mutationFn: (departure: Departure) => departure.sendRequest(),
    onMutate: () => ({isLastDeparture: departures.length === 1}),
    onSuccess(result, departure, {isLastDeparture}) {
      setSelected(null);
      if (isLastDeparture) navigation.dispatch(StackActions.popTo('Tabs'));
    },
  });

  return (
    <>
      {departures.map((departure) => <Button key={departure.id} variant="quiet" label={departure.label} onPress={() => setSelected(departure)} />)}
      {selected && (
        <ConfirmSheet
          title={`${selected.label}?`}
          text={selected.consequence}
          confirmLabel={`Leave ${team.name}`}
          isPending={leaving.isPending}
          onConfirm={() => leaving.mutate(selected)}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
};
