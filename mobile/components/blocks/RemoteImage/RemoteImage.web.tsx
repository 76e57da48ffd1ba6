import {type FC} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useRuntime} from '@/hooks/useRuntime';

export const RemoteImage: FC<{url: string}> = ({url}) => {
  const {apiUrl} = useRuntime();
  return <Image source={{uri: apiUrl + url}} resizeMode="cover" style={StyleSheet.absoluteFill} />;
};
