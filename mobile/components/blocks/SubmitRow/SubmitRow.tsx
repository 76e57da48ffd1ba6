import {type FC} from 'react';
import {useIsOnline} from '@/hooks/useIsOnline';
import {type IconName} from '../Icon/Icon';
import {ListRow} from '../ListRow/ListRow';

/** A row whose press sends a request. It cannot be pressed while offline, and says so. */
export const SubmitRow: FC<{icon: IconName; title: string; subtitle: string; onPress(): void}> = (props) =>
  (useIsOnline() ? <ListRow {...props} /> : <ListRow icon={props.icon} title={props.title} subtitle="Needs a connection" />);
