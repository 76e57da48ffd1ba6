import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';

export const OFFLINE_MESSAGE = 'Reconnect to watch';

/** Floats over a video that is not playing. */
export const PlayerMessage: FC<PropsWithChildren<{text: string}>> = ({text, children}) => (
  <View className="absolute bottom-[60%] items-center self-center rounded-md bg-[#000000b3] px-15 py-10">
    <Typography variant="strong" tone="white">{text}</Typography>
    {children}
  </View>
);
