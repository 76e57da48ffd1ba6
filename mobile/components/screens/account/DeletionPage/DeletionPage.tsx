import {CONSENT_AGE, getFirstName} from '@repside/contract/people';
import {ERASURE_DELAY_DAYS} from '@repside/contract/privacy';
import {type UseQueryResult} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {type DeletionPreview} from '@/generated/types.gen';
import {CancellationCostSummary} from '../CancellationCostSummary/CancellationCostSummary';
import {DataDownloadRow, type DataDownloadRowProps} from '../DataDownloadRow/DataDownloadRow';
import {PersonEffectsCard} from './components/PersonEffectsCard';

interface DeletionPageProps extends Pick<DataDownloadRowProps, 'fetchData'> {
  /** `my` or `Riley’s`. */
  possessive: string;
  query: UseQueryResult<DeletionPreview, unknown>;
  deletion: {isPending: boolean; mutate(): void};
}

const CLOSING_FACT: Fact = {icon: 'eye-off-outline', text: 'The account is signed out everywhere, and its profile and content are hidden.'};

const SOLE_GUARDIAN_FACT: Fact = {
  icon: 'account-plus-outline',
  text: `To keep this account, first invite another guardian in Family. From age ${CONSENT_AGE}, a sign-in of their own also keeps it.`,
};

const ERASURE_FACTS: Fact[] = [
  {icon: 'eraser', text: 'The name, e-mail, photos, videos and other personal data are erased for good. Until then, the e-mail can’t sign up again.'},
  {icon: 'receipt-text-outline', text: 'Payment records stay, without names.'},
];

const convertToFacts = (effects: string[]): Fact[] => effects.map((text) => ({icon: 'alert-circle-outline', text}));

/** Shows what deleting an account will do, and asks for confirmation. */
export const DeletionPage: FC<DeletionPageProps> = ({possessive, query, deletion, fetchData}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const childAccounts = query.data?.children.filter(({isDeleted}) => isDeleted).map(({name}) => `${getFirstName(name)}’s account`).join(' and ');
  return (
    <Page title="Delete account" footer={query.data && <Button variant="quiet" label={`Delete ${possessive} account`} onPress={() => setIsConfirming(true)} />}>
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {({name, effects, children}) => (
            <>
              <PersonEffectsCard name={name} subtitle="As soon as you confirm" isDeleted facts={[CLOSING_FACT, ...convertToFacts(effects)]} />
              {children.map((child) => (child.isDeleted
                ? <PersonEffectsCard key={child.id} {...child} subtitle="You’re the only guardian" facts={[SOLE_GUARDIAN_FACT, ...convertToFacts(child.effects)]} />
                : <PersonEffectsCard key={child.id} {...child} subtitle="You stop being their guardian" facts={[]} />
              ))}
              <Card title={`After ${ERASURE_DELAY_DAYS} days`}><FactList facts={ERASURE_FACTS} /></Card>
              <Card className="py-5"><DataDownloadRow title={`Download ${possessive} data first`} fetchData={fetchData} /></Card>
            </>
          )}
        </QueryView>
      </ScrollArea>
      {isConfirming && query.data && (
        <ConfirmSheet
          title={`Delete ${possessive} account?`}
          text={childAccounts ? `This also deletes ${childAccounts}. It can’t be undone.` : 'This can’t be undone.'}
          confirmLabel="Delete for good"
          cancelLabel="Keep the account"
          isPending={deletion.isPending}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        >
          <CancellationCostSummary cost={query.data.cost} />
        </ConfirmSheet>
      )}
    </Page>
  );
};
