import {useNavigation} from '@react-navigation/native';
import {type FC, Fragment, type ReactNode} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {type FacilitySummary} from '@/generated/types.gen';
import {useSelectedFacility} from '@/hooks/useSelectedFacility';

interface FacilityGateProps {
  title: string;
  /** Defaults to the selected facility. */
  facilityId?: string;
  children(facility: FacilitySummary): ReactNode;
}

/** Renders the page of one of the owner's facilities, or a page that is loading or that offers to add one. */
export const FacilityGate: FC<FacilityGateProps> = ({title, facilityId, children}) => {
  const navigation = useNavigation();
  const {query, facilities, facility: selected} = useSelectedFacility();
  const facility = facilityId ? facilities.find(({id}) => id === facilityId) : selected;
  if (facility) return <Fragment key={facility.id}>{children(facility)}</Fragment>;
  return (
    <Page title={title}>
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="stadium-outline"
              title={facilityId ? 'We couldn’t find that facility' : 'No facility yet'}
              text="Add your gym, cages or fields to see who is where and how business is doing."
              action={{label: 'Add a facility', onPress: () => navigation.navigate('NewFacility')}}
            />
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
