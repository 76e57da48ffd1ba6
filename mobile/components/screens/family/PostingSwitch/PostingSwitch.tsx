import {type ComponentProps, type FC} from 'react';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';

export const PostingSwitch: FC<Omit<ComponentProps<typeof SwitchRow>, 'label' | 'hint'>> = (props) => (
  <SwitchRow label="Allow posting videos" hint="Optional. Every member could watch them, with a first name, initial and state." {...props} />
);
