import {videoCaptionSchema} from '@repside/contract/inputs/videos';
import {useQueryClient} from '@tanstack/react-query';
import {type FC} from 'react';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {updateVideoCaption} from '@/generated/sdk.gen';
import {type ManagedVideo} from '@/generated/types.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {updateCachedVideo} from '@/utils/videoCache';
import {CaptionField} from '../../CaptionField/CaptionField';

export const CaptionSheet: FC<{video: ManagedVideo; onClose(): void}> = ({video, onClose}) => {
  const queryClient = useQueryClient();
  const form = useRequestForm({
    defaultValues: {caption: video.caption},
    schema: videoCaptionSchema,
    sendRequest: (body) => updateVideoCaption({path: {id: video.id}, body}),
    onSuccess(result, input) {
      onClose();
      updateCachedVideo(queryClient, video.id, input);
    },
  });
  return (
    <FormSheet form={form} title="Edit caption" submitLabel="Save caption" onClose={onClose}>
      <form.Field name="caption">{(field) => <CaptionField {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
};
