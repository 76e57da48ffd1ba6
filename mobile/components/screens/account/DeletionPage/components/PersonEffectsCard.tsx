import {type FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';
import {ListRow} from '@/components/blocks/ListRow/ListRow';

export const PersonEffectsCard: FC<{name: string; subtitle: string; isDeleted: boolean; facts: Fact[]}> = ({name, subtitle, isDeleted, facts}) => (
  <Card className="gap-15">
    <ListRow
      leading={<Avatar name={name} size={48} />}
      title={name}
      subtitle={subtitle}
      trailing={isDeleted ? <Badge variant="danger" label="To delete" /> : <Badge variant="good" label="Stays" />}
      className="py-0"
    />
    {facts.length > 0 && <FactList facts={facts} />}
  </Card>
);
