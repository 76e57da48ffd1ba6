import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {uploadImage} from '@/generated/sdk.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {type FieldProps} from '@/types/FieldProps';
import {buildUploadRequest} from '@/utils/device/buildUploadRequest';
import {type MediaSource, pickMedia} from '@/utils/device/pickMedia';

/** Uploads a profile photo or logo. The value is the image's id; `name` supplies the initials shown without one. */
export const PhotoField: FC<FieldProps<string | null> & {name: string}> = ({name, value, onChange, ...frame}) => {
  const isOnline = useIsOnline();
  const upload = useMutation({
    meta: {skipRefresh: true},
    async mutationFn(source: MediaSource) {
      const asset = await pickMedia(source, {mediaTypes: 'images', allowsEditing: true, aspect: [1, 1], quality: 0.9});
      if (asset) onChange((await uploadImage(buildUploadRequest(asset, {}))).data.id);
    },
  });
  return (
    <FieldFrame {...frame}>
      <View className="flex-row items-center gap-10">
        <Avatar name={name} url={value && `/images/${value}`} size={64} />
        <SubmitButton variant="secondary" label="Choose photo" className="flex-1" isPending={upload.isPending} onPress={() => upload.mutate('library')} />
        {value
          ? <IconButton icon="trash-can-outline" label="Remove photo" onPress={() => onChange(null)} />
          : <IconButton icon="camera-outline" label="Take a photo" isDisabled={!isOnline || upload.isPending} onPress={() => upload.mutate('camera')} />}
      </View>
    </FieldFrame>
  );
};
