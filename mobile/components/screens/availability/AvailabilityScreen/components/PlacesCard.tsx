import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type SessionLocation} from '@/generated/types.gen';

export const PlacesCard: FC<{locations: SessionLocation[]}> = ({locations}) => {
  const navigation = useNavigation();
  return (
    <Card title="Places" trailing={<TextLink label="Add a place" onPress={() => navigation.navigate('TrainingPlace')} />}>
      {locations.length === 0 ? <Typography tone="muted">Add the parks, gyms and fields where you train. Families choose one when they book.</Typography> : (
        <RowGroup>
          {locations.map(({id, name, address, facilityId}) => (
            <ListRow
              key={id}
              icon={facilityId ? 'stadium-outline' : 'map-marker-outline'}
              title={name}
              subtitle={address}
              onPress={facilityId ? undefined : () => navigation.navigate('TrainingPlace', {locationId: id})}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
};
