import {UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {type UseQueryResult} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Typography} from '@/components/blocks/Typography/Typography';
import {HERO_GRADIENT} from '@/theme/palettes';

/** Covers the app until the account has loaded from the cache or the server. */
export const LaunchScreen: FC<{query: UseQueryResult<unknown, unknown>}> = ({query}) => (
  <View className="absolute bottom-0 left-0 right-0 top-0 items-center justify-center gap-20 bg-black p-20">
    <Gradient colors={HERO_GRADIENT} />
    <Logo size={56} tone="white" />
    {query.isPaused && <Typography tone="white">Offline. Connect to continue.</Typography>}
    {query.isError && (
      <>
        <View className="items-center gap-5">
          <Typography role="heading" variant="figure" tone="white">We couldn’t connect</Typography>
          <Typography tone="white">{UNAVAILABLE_MESSAGE}</Typography>
        </View>
        <Button label="Retry" className="px-40" onPress={query.refetch} />
      </>
    )}
  </View>
);
