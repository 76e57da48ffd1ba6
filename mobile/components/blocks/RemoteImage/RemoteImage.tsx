import {type FC, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {NitroImage} from 'react-native-nitro-image';
import {useRuntime} from '@/hooks/useRuntime';

/** Covers its parent with the image at `url`, which is relative to the API's origin. */
export const RemoteImage: FC<{url: string}> = ({url}) => {
  const {apiUrl} = useRuntime();
  const image = useMemo(() => ({url: apiUrl + url}), [apiUrl, url]);
  return <NitroImage image={image} recyclingKey={url} resizeMode="cover" style={StyleSheet.absoluteFill} />;
};
