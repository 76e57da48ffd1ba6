import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {acceptFacilityLinkMutation, endFacilityLinkMutation} from '@/generated/@tanstack/react-query.gen';
import {showToast} from '@/utils/toasts';

/** Accepts or declines an invitation or a request that the viewer received. */
export const LinkAnswerButtons: FC<{linkId: string}> = ({linkId}) => {
  const path = {id: linkId};
  const accept = useMutation({...acceptFacilityLinkMutation(), onSuccess: () => showToast({kind: 'success', title: 'Linked and ready for bookings'})});
  const decline = useMutation(endFacilityLinkMutation());
  return (
    <View className="flex-row gap-10">
      <SubmitButton variant="secondary" label="Decline" className="flex-1" isPending={decline.isPending} onPress={() => decline.mutate({path})} />
      <SubmitButton label="Accept" className="flex-1" isPending={accept.isPending} onPress={() => accept.mutate({path})} />
    </View>
  );
};
