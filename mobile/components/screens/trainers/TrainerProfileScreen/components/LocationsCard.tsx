import {useNavigation} from '@react-navigation/native';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {type TrainerProfile} from '@/generated/types.gen';
import {openDirections} from '@/utils/device/openDirections';

export const LocationsCard: FC<{trainer: TrainerProfile}> = ({trainer}) => {
  const navigation = useNavigation();
  return (
    <Card title="Places">
      <RowGroup>
        {trainer.locations.map(({id, name, address, facilityId}) => (
          <ListRow
            key={id}
            icon={facilityId ? 'stadium-outline' : 'map-marker-outline'}
            title={name}
            subtitle={address}
            trailing={facilityId ? undefined : <Icon name="directions" tone="muted" />}
            onPress={() => (facilityId ? navigation.navigate('FacilityPage', {facilityId}) : openDirections(address))}
          />
        ))}
        <ListRow icon="map-marker-radius-outline" title={`Travels up to ${formatCount(trainer.travelRadiusMi, 'mile')}`} subtitle={`From ${trainer.city}`} />
      </RowGroup>
    </Card>
  );
};
