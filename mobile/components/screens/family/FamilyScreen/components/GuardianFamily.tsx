import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {type ChildSummary} from '@/generated/types.gen';
import {ChildCard} from './ChildCard';

export const GuardianFamily: FC<{athletes: ChildSummary[]}> = ({athletes}) => (
  <>
    {athletes.length === 0 && (
      <EmptyState icon="human-male-female-child" title="No children yet" text="Add a child to book, pay and join teams for them. They don’t need an e-mail or a phone." />
    )}
    {athletes.map((child) => <ChildCard key={child.id} child={child} />)}
    <Callout title="Does your child have their own account?" text="They start the link from their app, and you get it by e-mail." />
  </>
);
