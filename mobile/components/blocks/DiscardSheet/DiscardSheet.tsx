import {type FC} from 'react';
import {ConfirmSheet} from '../ConfirmSheet/ConfirmSheet';

export const DiscardSheet: FC<{onConfirm(): void; onClose(): void}> = (props) => (
  <ConfirmSheet title="Discard changes?" text="What you entered hasn’t been saved." confirmLabel="Discard" cancelLabel="Keep editing" {...props} />
);
