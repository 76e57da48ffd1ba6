import {type NoticePreferenceInput} from '@repside/contract/inputs/account';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {type FC} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {getNoticePreferencesQueryKey, setNoticePreferenceMutation} from '@/generated/@tanstack/react-query.gen';
import {useIsOnline} from '@/hooks/useIsOnline';

export const ChannelToggle: FC<NoticePreferenceInput & {label: string}> = ({label, ...preference}) => {
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  // The mutation stays pending until the refetch ends, so that the mark does not flicker back.
  const change = useMutation({
    ...setNoticePreferenceMutation(),
    meta: {skipRefresh: true},
    onSettled: () => queryClient.invalidateQueries({queryKey: getNoticePreferencesQueryKey()}),
  });
  const {isEnabled} = change.isPending ? change.variables.body : preference;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isEnabled}
      disabled={!isOnline}
      onPress={() => change.mutate({body: {...preference, isEnabled: !isEnabled}})}
      className="w-48 items-center justify-center"
    >
      <Icon name={isEnabled ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} tone={isEnabled ? 'link' : 'muted'} />
    </Touchable>
  );
};
