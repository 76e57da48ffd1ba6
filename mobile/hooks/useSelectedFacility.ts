import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {atom, useAtom} from 'jotai';
import {listOwnedFacilitiesOptions} from '@/generated/@tanstack/react-query.gen';
import {type FacilitySummary} from '@/generated/types.gen';

interface FacilitySelection {
  query: UseQueryResult<FacilitySummary[], unknown>;
  facilities: FacilitySummary[];
  /** The owner's oldest facility until another is selected. Undefined while loading, and if there is none. */
  facility: FacilitySummary | undefined;
  selectFacility(facilityId: string): void;
}

const selectedFacilityIdAtom = atom<string | null>(null);

/** The facility that the owner's tabs show. */
export function useSelectedFacility(): FacilitySelection {
  const query = useQuery(listOwnedFacilitiesOptions());
  const [selectedId, selectFacility] = useAtom(selectedFacilityIdAtom);
  const facilities = query.data ?? [];
  return {query, facilities, facility: facilities.find(({id}) => id === selectedId) ?? facilities[0], selectFacility};
}
