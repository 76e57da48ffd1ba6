import {formatLocalDate} from '@repside/contract/formatTime';
import {type FC, type PropsWithChildren} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {type Member} from '@/generated/types.gen';

/** `children` are further rows. */
export const DetailsCard: FC<PropsWithChildren<{person: Pick<Member, 'birthDate' | 'zip' | 'city' | 'state'>}>> = ({person, children}) => (
  <Card title="Details">
    <RowGroup>
      <ListRow icon="cake-variant-outline" title={formatLocalDate(person.birthDate, 'date')} subtitle="Birth date" />
      <ListRow icon="map-marker-outline" title={`${person.city}, ${person.state} ${person.zip}`} subtitle="Home ZIP code" />
      {children}
    </RowGroup>
  </Card>
);
