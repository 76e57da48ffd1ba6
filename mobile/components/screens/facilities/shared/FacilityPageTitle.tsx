import {type FC} from 'react';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilitySummary} from '@/generated/types.gen';

/** A page's title over the name of the facility that it belongs to. */
export const FacilityPageTitle: FC<{title: string; facility: FacilitySummary}> = ({title, facility}) => (
  <>
    <Typography role="heading" variant="title">{title}</Typography>
    <Typography variant="caption" numberOfLines={1} className="-mt-2">{facility.name}</Typography>
  </>
);
