import {type FC} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {usePalette} from '@/hooks/usePalette';
import {useRefresh} from '@/hooks/useRefresh';

/** For a scroll view's `refreshControl` prop. On Android, the scroll view passes its own style and itself as children. */
export const PullToRefresh: FC<Partial<RefreshControlProps>> = (props) => {
  const palette = usePalette();
  const refresh = useRefresh();
  return <RefreshControl {...props} {...refresh} tintColor={palette.muted} colors={[palette.accent]} progressBackgroundColor={palette.card} />;
};
