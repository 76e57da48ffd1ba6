import {type FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {type FacilitySummary} from '@/generated/types.gen';

export const FacilityRow: FC<{facility: FacilitySummary; isSelected?: boolean; onPress(): void}> = ({facility, ...row}) => (
  <ListRow leading={<Avatar name={facility.name} url={facility.logoUrl} />} title={facility.name} subtitle={facility.address} {...row} />
);
