import {type FC} from 'react';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {type SessionLocation} from '@/generated/types.gen';
import {type Choice, ChoiceRow} from '../../ChoiceRow/ChoiceRow';

interface PlaceRowProps {
  locations: SessionLocation[];
  canUseAddress: boolean;
  /** Null stands for an address that the family types. */
  value: string | null;
  onChange(locationId: string | null): void;
}

const ADDRESS_CHOICE: Choice<null> = {value: null, icon: 'home-map-marker', title: 'Another address', subtitle: 'The trainer comes to you'};

export const PlaceRow: FC<PlaceRowProps> = ({locations, canUseAddress, value, onChange}) => {
  if (locations.length === 0) {
    return canUseAddress
      ? <ListRow icon="home-map-marker" title="The trainer comes to you" />
      : <ListRow icon="map-marker-off-outline" title="This trainer lists no places" subtitle="A parent can book for you at an address they choose" />;
  }
  const choices = locations.map(({id, name, address, facilityId}): Choice<string | null> =>
    ({value: id, icon: facilityId ? 'stadium-outline' : 'map-marker-outline', title: name, subtitle: address}));
  return (
    <ChoiceRow
      label="Place"
      choices={canUseAddress ? [...choices, ADDRESS_CHOICE] : choices}
      value={value}
      onChange={onChange}
      placeholder={{icon: 'map-marker-outline', title: 'Choose a place'}}
    />
  );
};
