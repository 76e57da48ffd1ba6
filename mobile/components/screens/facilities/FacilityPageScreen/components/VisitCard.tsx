import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilityPage} from '@/generated/types.gen';
import {openDirections} from '@/utils/device/openDirections';
import {formatTimeSpan} from '../../shared/formatSchedule';
import {OpeningHoursList} from '../../shared/OpeningHoursList';

const MAX_LISTED_CLOSURES = 3;

/** Where the facility is, when it is open and what it has. */
export const VisitCard: FC<{facility: FacilityPage}> = ({facility: {address, description, windows, closures, spaces, timeZone}}) => (
  <>
    <Card>
      <ListRow icon="map-marker-outline" title={address} className="min-h-0 py-0" trailing={<TextLink label="Directions" onPress={() => void openDirections(address)} />} />
      {description ? <Typography>{description}</Typography> : null}
      {spaces.length > 0 && <View className="flex-row flex-wrap gap-5">{spaces.map(({id, name}) => <Badge key={id} variant="tag" label={name} />)}</View>}
    </Card>
    <Card title="Opening hours" className="gap-6">
      <OpeningHoursList windows={windows} />
      {closures.length > 0 && (
        <Callout
          variant="waiting"
          title="Closed on"
          className="mt-4"
          text={closures.slice(0, MAX_LISTED_CLOSURES).map((closure) => formatTimeSpan(closure, timeZone)).join('\n')}
        />
      )}
    </Card>
  </>
);
