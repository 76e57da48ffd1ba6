import {useMutation, useQueryClient} from '@tanstack/react-query';
import {type FC} from 'react';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {blockAuthorMutation} from '@/generated/@tanstack/react-query.gen';
import {type VideoAuthor} from '@/generated/types.gen';
import {showToast} from '@/utils/toasts';
import {removeFeedVideos} from '@/utils/videoCache';
import {useLeaveVideoScreen} from '../useLeaveVideoScreen';

export const BlockAuthorSheet: FC<{author: VideoAuthor; onClose(): void}> = ({author, onClose}) => {
  const queryClient = useQueryClient();
  const leaveScreen = useLeaveVideoScreen();
  const block = useMutation({
    ...blockAuthorMutation(),
    onSuccess() {
      onClose();
      leaveScreen();
      removeFeedVideos(queryClient, (video) => video.author.id === author.id);
      showToast({kind: 'success', title: `${author.name} is blocked`});
    },
  });
  return (
    <ConfirmSheet
      title={`Block ${author.name}?`}
      text="You won’t see their clips, and they won’t see yours. We don’t tell them. You can undo this in Settings, under Blocked accounts."
      confirmLabel="Block"
      isPending={block.isPending}
      onConfirm={() => block.mutate({path: {id: author.id}})}
      onClose={onClose}
    />
  );
};
