import {DEFAULT_METRIC_DAY_COUNT} from '@repside/contract/facilities';
import {type FC, useState} from 'react';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {type ScreenProps} from '@/routes/defineScreen';
import {FacilityGate} from '../shared/FacilityGate';
import {CaptionedTitle} from '@/components/blocks/CaptionedTitle/CaptionedTitle';
import {TrainersView} from '../shared/TrainersView/TrainersView';

export const FacilityTrainersScreen: FC<ScreenProps<'FacilityTrainers'>> = ({route}) => {
  const [dayCount, setDayCount] = useState(DEFAULT_METRIC_DAY_COUNT);
  return (
    <FacilityGate title="Trainers" facilityId={route.params.facilityId}>
      {(facility) => (
        <Page title={<CaptionedTitle title="Trainers" caption={facility.name} />}>
          <ScrollArea isRefreshable>
            <TrainersView facility={facility} dayCount={dayCount} onChangeDayCount={setDayCount} />
          </ScrollArea>
        </Page>
      )}
    </FacilityGate>
  );
};
