import {useNavigation} from '@react-navigation/native';
import {DEFAULT_METRIC_DAY_COUNT} from '@repside/contract/facilities';
import {formatSports} from '@repside/contract/sports';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilitySummary} from '@/generated/types.gen';
import {FacilityGate} from '../shared/FacilityGate';
import {FacilitySwitcher} from '../shared/FacilitySwitcher';
import {HeroTitle} from '../shared/HeroTitle';
import {PeriodChips} from '../shared/PeriodChips';
import {TrainersView} from '../shared/TrainersView/TrainersView';
import {type FacilityView, ViewTabs} from '../shared/ViewTabs';
import {FacilityMetricsView} from './components/FacilityMetricsView';

const MetricsPage: FC<{facility: FacilitySummary}> = ({facility}) => {
  const navigation = useNavigation();
  const [view, setView] = useState<FacilityView>('facility');
  const [dayCount, setDayCount] = useState(DEFAULT_METRIC_DAY_COUNT);
  const openSetup = (): void => navigation.navigate('FacilitySetup', {facilityId: facility.id});
  return (
    <Page
      isHero
      title={<HeroTitle name={facility.name} imageUrl={facility.logoUrl} subtitle={formatSports(facility.sports)} />}
      subheader={(
        <View className="flex-row items-center gap-5 pt-3">
          <Icon name="map-marker-outline" size={18} tone="hero-muted" />
          <Typography tone="hero-muted" className="flex-1">{facility.address}</Typography>
        </View>
      )}
      actions={(
        <>
          <FacilitySwitcher tone="white" />
          <IconButton icon="cog-outline" label="Facility set-up" tone="white" onPress={openSetup} />
        </>
      )}
    >
      <ScrollArea isRefreshable>
        <ViewTabs value={view} onChange={setView} />
        <PeriodChips value={dayCount} onChange={setDayCount} />
        {view === 'facility'
          ? <FacilityMetricsView facilityId={facility.id} dayCount={dayCount} onOpenSetup={openSetup} />
          : <TrainersView facility={facility} dayCount={dayCount} />}
      </ScrollArea>
    </Page>
  );
};

export const FacilityMetricsScreen: FC = () => <FacilityGate title="Facility">{(facility) => <MetricsPage facility={facility} />}</FacilityGate>;
