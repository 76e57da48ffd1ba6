import {type FC, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useDocumentPage} from '@/hooks/useDocumentPage';
import {type ScreenProps} from '@/routes/defineScreen';
import {ZoomedPage} from './components/ZoomedPage';

const MAX_ZOOM = 4;

export const DocumentViewerScreen: FC<ScreenProps<'DocumentViewer'>> = ({route}) => {
  const [pageNumber, setPageNumber] = useState(1);
  const [zoom, setZoom] = useState(1);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const query = useDocumentPage(route.params.documentId, pageNumber);
  const pageCount = query.data?.pageCount ?? 1;
  const actions = (
    <>
      <IconButton icon="rotate-right" label="Rotate" onPress={() => setQuarterTurns(quarterTurns + 1)} />
      <IconButton icon="magnify-minus-outline" label="Zoom out" isDisabled={zoom === 1} onPress={() => setZoom(zoom - 1)} />
      <IconButton icon="magnify-plus-outline" label="Zoom in" isDisabled={zoom === MAX_ZOOM} onPress={() => setZoom(zoom + 1)} />
    </>
  );
  const pager = pageCount > 1 && (
    <View className="flex-row items-center justify-between">
      <IconButton icon="chevron-left" label="Previous page" className="bg-fill" isDisabled={pageNumber === 1} onPress={() => setPageNumber(pageNumber - 1)} />
      <Typography variant="strong">Page {pageNumber} of {pageCount}</Typography>
      <IconButton icon="chevron-right" label="Next page" className="bg-fill" isDisabled={pageNumber === pageCount} onPress={() => setPageNumber(pageNumber + 1)} />
    </View>
  );
  return (
    <Page title="Document" leading="close" actions={actions} footer={pager}>
      <View className="flex-1 p-15">
        <QueryView query={query} skeletonRowCount={1}>
          {(page) => <ZoomedPage page={page} label={`Page ${pageNumber} of the document`} zoom={zoom} quarterTurns={quarterTurns} />}
        </QueryView>
      </View>
    </Page>
  );
};
