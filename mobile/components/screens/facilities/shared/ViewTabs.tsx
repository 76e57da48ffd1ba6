import {type FC} from 'react';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';

export type FacilityView = 'facility' | 'trainers';

interface ViewTabsProps {
  value: FacilityView;
  onChange(view: FacilityView): void;
  /** Trainers' requests that wait in the Trainers view. */
  requestCount?: number;
}

export const ViewTabs: FC<ViewTabsProps> = ({requestCount = 0, ...tabs}) => {
  const trainersLabel = requestCount > 0 ? `Trainers · ${requestCount} new` : 'Trainers';
  return <SegmentedTabs options={[{value: 'facility', label: 'Facility'}, {value: 'trainers', label: trainersLabel}]} {...tabs} />;
};
