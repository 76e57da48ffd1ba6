import {ADULT_AGE} from '@repside/contract/people';
import {type FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {type Family} from '@/generated/types.gen';

const GUARDIAN_FACTS: Fact[] = [
  {icon: 'credit-card-outline', text: 'Book sessions for you, and pay when you ask'},
  {icon: 'account-group-outline', text: 'Join teams and answer events for you'},
  {icon: 'bell-outline', text: `See your sessions and get a copy of your notices, until you’re ${ADULT_AGE}`},
];

export const MinorFamily: FC<Pick<Family, 'guardians'>> = ({guardians}) => (
  <>
    {guardians.length === 0
      ? <EmptyState icon="human-male-female-child" title="No guardian linked" text="Link a parent or guardian, and they can pay for your sessions." />
      : (
          <Card title="Your guardians">
            <RowGroup>
              {guardians.map(({id, name, email, avatarUrl}) => (
                <ListRow key={id} leading={<Avatar name={name} url={avatarUrl} shape="circle" />} title={name} subtitle={email} />
              ))}
            </RowGroup>
          </Card>
        )}
    <Card title="What guardians can do"><FactList facts={GUARDIAN_FACTS} /></Card>
  </>
);
