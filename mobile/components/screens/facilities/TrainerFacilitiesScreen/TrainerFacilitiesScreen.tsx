import {LINK_STATUSES} from '@repside/contract/facilities';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {type FC, type ReactNode, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listFacilityLinksOptions, searchFacilitiesOptions} from '@/generated/@tanstack/react-query.gen';
import {type FacilitySummary, type TrainerFacilityLink} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {FacilityRow} from '../shared/FacilityRow';
import {SettledQueryView} from '../shared/SettledQueryView';
import {TrainerLinkControls} from '../shared/TrainerLinkControls';

export const TrainerFacilitiesScreen: FC<ScreenProps<'TrainerFacilities'>> = ({navigation}) => {
  const [text, setText] = useState('');
  const linksQuery = useQuery(listFacilityLinksOptions());
  const searchQuery = useQuery({...searchFacilitiesOptions({query: {text: text.trim()}}), placeholderData: keepPreviousData, meta: {skipPersistence: true}});
  const renderFacility = (facility: FacilitySummary): ReactNode => (
    <FacilityRow key={facility.id} facility={facility} onPress={() => navigation.navigate('FacilityPage', {facilityId: facility.id})} />
  );

  const renderLinks = (links: TrainerFacilityLink[]): ReactNode => {
    if (links.length === 0) {
      return <EmptyState icon="stadium-outline" title="No facilities yet" text="Link to a gym, cage or field, and families can book you there with a space reserved." />;
    }
    return sortBy(links, [({status}) => LINK_STATUSES.indexOf(status)]).map((link) => (
      <Card key={link.id} className="gap-8 pt-5">{renderFacility(link.facility)}<TrainerLinkControls link={link} /></Card>
    ));
  };
  const renderResults = (facilities: FacilitySummary[]): ReactNode => {
    const results = facilities.filter(({id}) => text.trim() !== '' || !linksQuery.data?.some(({facility}) => facility.id === id));
    if (results.length > 0) return <RowGroup>{results.map(renderFacility)}</RowGroup>;
    return <Typography tone="muted">No other facility found. If yours isn’t on Repside, its owner can list it and invite you.</Typography>;
  };
  return (
    <Page title="Facilities">
      <ScrollArea isRefreshable>
        <QueryView query={linksQuery} skeletonRowCount={1}>{renderLinks}</QueryView>
        <Card title="Find a facility">
          <TextField label="Name, city or ZIP code" value={text} onChange={setText} maxLength={80} autoCorrect={false} returnKeyType="search" />
          <SettledQueryView query={searchQuery}>{renderResults}</SettledQueryView>
        </Card>
      </ScrollArea>
    </Page>
  );
};
