import {type FC, useState} from 'react';
import {Image, ScrollView, View} from 'react-native';
import {type DocumentPage} from '@/generated/types.gen';

interface ZoomedPageProps {
  page: DocumentPage;
  label: string;
  /** At 1, the whole page fits. */
  zoom: number;
  quarterTurns: number;
}

export const ZoomedPage: FC<ZoomedPageProps> = ({page, label, zoom, quarterTurns}) => {
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const isSideways = quarterTurns % 2 === 1;
  const aspectRatio = isSideways ? 1 / page.aspectRatio : page.aspectRatio;
  const width = zoom * Math.min(viewport.width, viewport.height * aspectRatio);
  const height = width / aspectRatio;
  const imageSize = isSideways ? {width: height, height: width} : {width, height};
  const contentSize = {width: Math.max(width, viewport.width), height: Math.max(height, viewport.height)};
  return (
    <View className="flex-1" onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      <ScrollView tabIndex={0}>
        <ScrollView horizontal tabIndex={0}>
          <View className="items-center justify-center overflow-hidden" style={contentSize}>
            <Image aria-label={label} source={{uri: page.dataUri}} style={{...imageSize, transform: [{rotate: `${quarterTurns * 90}deg`}]}} />
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
};
