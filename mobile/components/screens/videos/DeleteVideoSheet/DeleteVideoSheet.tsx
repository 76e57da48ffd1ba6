import {getFirstName} from '@repside/contract/people';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {type FC} from 'react';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {deleteVideoMutation} from '@/generated/@tanstack/react-query.gen';
import {type ManagedVideo} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useRuntime} from '@/hooks/useRuntime';
import {removeFeedVideos} from '@/utils/videoCache';

interface Deletion {
  title: string;
  text: string;
  confirmLabel: string;
}

export function describeDeletion(video: ManagedVideo, viewerId: string): Deletion {
  if (video.status === 'uploading') {
    return {title: 'Cancel this upload?', text: 'The clip won’t be posted, and what was sent so far is deleted.', confirmLabel: 'Cancel upload'};
  }
  if (video.status === 'published' && video.authorId !== viewerId) {
    const title = `Take down ${getFirstName(video.authorName)}’s clip?`;
    return {title, text: 'It leaves the feed at once and is deleted with its likes. This can’t be undone.', confirmLabel: 'Take down'};
  }
  return {title: 'Delete this clip?', text: 'The clip and its likes are deleted from Repside. This can’t be undone.', confirmLabel: 'Delete'};
}

export const DeleteVideoSheet: FC<{video: ManagedVideo; onClose(): void; onDeleted(): void}> = ({video, onClose, onDeleted}) => {
  const queryClient = useQueryClient();
  const {uploads} = useRuntime();
  const member = useMember();
  const deletion = useMutation({
    ...deleteVideoMutation(),
    async onSuccess() {
      onDeleted();
      removeFeedVideos(queryClient, ({id}) => id === video.id);
      await uploads.removeUpload(video.id);
    },
  });
  return (
    <ConfirmSheet
      {...describeDeletion(video, member.id)}
      cancelLabel="Keep it"
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutate({path: {id: video.id}})}
      onClose={onClose}
    />
  );
};
