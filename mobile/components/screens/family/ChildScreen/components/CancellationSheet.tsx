import {type UseQueryResult} from '@tanstack/react-query';
import {type ComponentProps, type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {CancellationCostSummary} from '@/components/screens/account/CancellationCostSummary/CancellationCostSummary';
import {type CancellationCost} from '@/generated/types.gen';

interface CancellationSheetProps extends ComponentProps<typeof ConfirmSheet> {
  costQuery: UseQueryResult<CancellationCost, unknown>;
  isPending: boolean;
}

const REFUND_RULE = 'Upcoming sessions are cancelled with a full refund, or half within 24 hours of the start.';

/** Confirms an action that cancels a child's sessions. A failed `costQuery` does not block it, because a guardian may need to act at once. */
export const CancellationSheet: FC<CancellationSheetProps> = ({costQuery, isPending, children, ...sheet}) => (
  <ConfirmSheet {...sheet} isPending={isPending || costQuery.isLoading}>
    {children}
    {costQuery.data && <CancellationCostSummary cost={costQuery.data} />}
    {!costQuery.data && !costQuery.isLoading && <Callout variant="waiting" title="The refund amount didn’t load" text={REFUND_RULE} />}
  </ConfirmSheet>
);
