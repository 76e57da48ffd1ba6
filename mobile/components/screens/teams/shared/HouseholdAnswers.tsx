import {getFirstName} from '@repside/contract/people';
import {RSVP_LABELS} from '@repside/contract/teamEvents';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {AthletePicker} from '@/components/blocks/AthletePicker/AthletePicker';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TeamEvent} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {AnswerButtons} from './AnswerButtons';
import {joinDetails} from './teamText';

/** Lets the viewer answer for each of their own players. Renders nothing when they have none on the team. */
export const HouseholdAnswers: FC<{event: TeamEvent}> = ({event}) => {
  const member = useMember();
  const players = event.householdAnswers;
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPlayer = players.find(({memberId}) => memberId === selectedId) ?? players[0];
  if (!selectedPlayer || !event.isOpen) return null;

  const hasSiblings = players.length > 1;
  const question = member.role === 'athlete' && member.name === selectedPlayer.name ? 'Are you going?' : `Is ${getFirstName(selectedPlayer.name)} going?`;
  const summaries = players.map(({name, answer}) => `${getFirstName(name)}: ${answer ? RSVP_LABELS[answer].toLowerCase() : 'no reply'}`);
  return (
    <View className="gap-5 border-t border-fill pt-10">
      {hasSiblings
        ? <AthletePicker athletes={players.map((player) => ({...player, id: player.memberId}))} value={selectedPlayer.memberId} onChange={setSelectedId} />
        : <Typography variant="label" tone="muted">{question}</Typography>}
      <AnswerButtons eventId={event.id} {...selectedPlayer} />
      {hasSiblings && <Typography variant="caption">{joinDetails(...summaries)}</Typography>}
    </View>
  );
};
