import {type ComponentProps, type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {HERO_GRADIENT} from '@/theme/palettes';

const SlideSkeleton: FC = () => (
  <View accessible role="progressbar" aria-label="Loading" className="flex-1 justify-end gap-12 p-15 pb-40 opacity-20">
    <View className="flex-row items-center gap-10">
      <View className="h-44 w-44 rounded-md bg-white" />
      <View className="h-15 w-[40%] rounded-sm bg-white" />
    </View>
    <View className="h-10 w-[75%] rounded-sm bg-white" />
    <View className="h-10 w-[50%] rounded-sm bg-white" />
  </View>
);

/** Fills a `VideoPage` that has nothing to play: a skeleton, an offline or error state, or `children` once the query has data. */
export const VideoPlaceholder: FC<PropsWithChildren<Pick<ComponentProps<typeof QueryView>, 'query'>>> = ({query, children}) => {
  if (query.data === undefined && !query.error && !query.isPaused) return <SlideSkeleton />;
  return (
    <View className="flex-1">
      <Gradient colors={HERO_GRADIENT} />
      <ScrollArea isRefreshable className="justify-center py-120">
        <Card className="p-0"><QueryView query={query}>{() => children}</QueryView></Card>
      </ScrollArea>
    </View>
  );
};
