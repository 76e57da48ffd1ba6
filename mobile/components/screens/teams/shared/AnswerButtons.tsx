import {RSVP_ANSWERS, RSVP_LABELS, type RsvpAnswer} from '@repside/contract/teamEvents';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {answerTeamEventMutation} from '@/generated/@tanstack/react-query.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {mergeClasses} from '@/utils/mergeClasses';

const SELECTED_STYLES = {
  going: {classes: 'border-good bg-good-tint', tone: 'good'},
  maybe: {classes: 'border-waiting bg-waiting-tint', tone: 'waiting'},
  out: {classes: 'border-link bg-link-tint', tone: 'link'},
} as const;
const UNSELECTED_STYLE = {classes: 'border-fill bg-fill', tone: 'ink'} as const;

interface AnswerButtonsProps {
  eventId: string;
  memberId: string;
  name: string;
  answer: RsvpAnswer | null;
  onAnswered?(): void;
}

export const AnswerButtons: FC<AnswerButtonsProps> = ({eventId, memberId, name, answer, onAnswered}) => {
  const isOnline = useIsOnline();
  const rsvp = useMutation({...answerTeamEventMutation(), scope: {id: `rsvp-${eventId}`}, onSuccess: onAnswered});
  return (
    <View role="radiogroup" aria-label={`Answer for ${name}`} className="flex-row gap-6">
      {RSVP_ANSWERS.map((option) => {
        const {classes, tone} = option === answer ? SELECTED_STYLES[option] : UNSELECTED_STYLE;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === answer}
            disabled={!isOnline}
            onPress={() => rsvp.mutate({path: {id: eventId}, body: {memberId, answer: option}})}
            className={mergeClasses('flex-1 justify-center rounded-md border px-2', classes)}
          >
            <Typography variant="strong" tone={tone} className="text-center">{RSVP_LABELS[option]}</Typography>
          </Touchable>
        );
      })}
    </View>
  );
};
