import {type FC} from 'react';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';

export type FacilityView = 'facility' | 'trainers';

const VIEW_OPTIONS = [{value: 'facility', label: 'Facility'}, {value: 'trainers', label: 'Trainers'}] as const;

export const ViewTabs: FC<{value: FacilityView; onChange(view: FacilityView): void}> = (props) => <SegmentedTabs options={VIEW_OPTIONS} {...props} />;
