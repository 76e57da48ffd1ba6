import {formatCount} from '@repside/contract/text';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {remindTeamEventMutation} from '@/generated/@tanstack/react-query.gen';
import {type TeamEvent} from '@/generated/types.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {showToast} from '@/utils/toasts';
import {joinDetails} from './teamText';

export const AnswerCounts: FC<{event: TeamEvent; canRemind: boolean}> = ({event, canRemind}) => {
  const isOnline = useIsOnline();
  const reminder = useMutation({
    ...remindTeamEventMutation(),
    onSuccess: ({remindedCount}) => showToast({kind: 'success', title: `Reminded ${formatCount(remindedCount, 'player')}`}),
  });
  const {going, maybe, out, noReply} = event.counts;
  const summary = joinDetails(`${going} going`, maybe > 0 && `${maybe} maybe`, out > 0 && `${out} out`, noReply > 0 && `${noReply} no reply`);

  return (
    <View className="gap-8">
      <View aria-hidden className="h-8 flex-row overflow-hidden rounded-full bg-fill">
        <View className="bg-good" style={{flexGrow: going}} />
        <View className="bg-star" style={{flexGrow: maybe}} />
        <View className="bg-accent" style={{flexGrow: out}} />
        <View style={{flexGrow: noReply}} />
      </View>
      <View className="flex-row items-center gap-15">
        <Typography className="flex-1">{summary}</Typography>
        {canRemind && event.isOpen && noReply > 0 && (
          <TextLink label={`Remind ${noReply}`} isDisabled={!isOnline || reminder.isPending} onPress={() => reminder.mutate({path: {id: event.id}})} />
        )}
      </View>
    </View>
  );
};
