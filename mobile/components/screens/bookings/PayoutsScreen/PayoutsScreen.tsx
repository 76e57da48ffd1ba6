import {useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {SubmitRow} from '@/components/blocks/SubmitRow/SubmitRow';
import {getPayoutsOptions, listEarningsInfiniteOptions, listPayoutHistoryInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {createPayoutLink, refreshPayouts} from '@/generated/sdk.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {openProcessorPage} from '@/utils/device/openProcessorPage';
import {BalanceSummary} from './components/BalanceSummary';
import {EarningCard, PayoutCard} from './components/payoutCards';

const SECTION_OPTIONS = [{value: 'earnings', label: 'Earnings'}, {value: 'history', label: 'Payout history'}];
const SETUP_LABELS = {none: 'Set up payouts', unfinished: 'Finish setting up payouts'};

async function openPayoutAccount(): Promise<void> {
  await openProcessorPage(async () => (await createPayoutLink()).data.url);
  await refreshPayouts();
}

export const PayoutsScreen: FC = () => {
  const [section, setSection] = useState('earnings');
  const summaryQuery = useQuery(getPayoutsOptions());
  const earningsQuery = useInfiniteQuery({...listEarningsInfiniteOptions(), ...CURSOR_PAGING});
  const historyQuery = useInfiniteQuery({...listPayoutHistoryInfiniteOptions(), ...CURSOR_PAGING, enabled: section === 'history'});
  const accountVisit = useMutation({mutationFn: openPayoutAccount});

  const accountStatus = summaryQuery.data?.accountStatus;
  const footer = accountStatus && accountStatus !== 'ready' && (
    <SubmitButton label={SETUP_LABELS[accountStatus]} isPending={accountVisit.isPending} onPress={accountVisit.mutate} />
  );
  const header = (
    <>
      <QueryView query={summaryQuery} skeletonRowCount={1}>{(summary) => <BalanceSummary summary={summary} />}</QueryView>
      {accountStatus === 'ready' && (
        <Card className="py-2">
          <SubmitRow icon="bank-check" title="Payouts are on" subtitle="Manage your bank details" onPress={accountVisit.mutate} />
        </Card>
      )}
      <SegmentedTabs options={SECTION_OPTIONS} value={section} onChange={setSection} />
    </>
  );
  return (
    <Page title="Payouts" footer={footer}>
      {section === 'earnings' && (
        <PagedList
          query={earningsQuery}
          header={header}
          renderItem={(earning) => <EarningCard earning={earning} />}
          empty={{icon: 'cash', title: 'No earnings yet', text: 'Each session that you confirm will appear here with what you earn.'}}
        />
      )}
      {section === 'history' && (
        <PagedList
          query={historyQuery}
          header={header}
          renderItem={(payout) => <PayoutCard payout={payout} />}
          empty={{icon: 'bank-outline', title: 'No payouts yet', text: 'Payments to your bank will appear here.'}}
        />
      )}
    </Page>
  );
};
