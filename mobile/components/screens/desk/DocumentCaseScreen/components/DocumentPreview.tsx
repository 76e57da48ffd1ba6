import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {Image, View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type DocumentPage} from '@/generated/types.gen';

/** Keeps a tall page short enough to share the screen with what was read. */
const MIN_ASPECT_RATIO = 1.3;

export const DocumentPreview: FC<{page: DocumentPage; onPress(): void}> = ({page, onPress}) => (
  <Touchable aria-label="Enlarge the document" onPress={onPress} className="overflow-hidden rounded-md bg-fill">
    <Image aria-hidden source={{uri: page.dataUri}} resizeMode="contain" style={{width: '100%', aspectRatio: Math.max(MIN_ASPECT_RATIO, page.aspectRatio)}} />
    <View className="absolute bottom-8 right-8 flex-row items-center gap-5 rounded-full bg-black px-10 py-5">
      <Icon name="arrow-expand" size={14} tone="white" />
      <Typography variant="label" tone="white">{page.pageCount > 1 ? formatCount(page.pageCount, 'page') : 'Enlarge'}</Typography>
    </View>
  </Touchable>
);
