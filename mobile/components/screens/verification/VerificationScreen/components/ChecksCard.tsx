import {RENEWAL_NOTICE_DAYS} from '@repside/contract/verification';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';

const FACTS: Fact[] = [
  {icon: 'text-search', title: 'We read both documents', text: 'Your name, birth date, result and expiry. We don’t contact the issuers.'},
  {icon: 'lock-outline', title: 'Families never see them', text: 'They’re encrypted, for you and our admins only. Every look is logged.'},
  {
    icon: 'calendar-refresh-outline',
    title: 'We remind you to renew',
    text: `${RENEWAL_NOTICE_DAYS} days before one expires. Changing your name or birth date starts the check again.`,
  },
];

export const ChecksCard: FC = () => <Card title="How it works"><FactList facts={FACTS} /></Card>;
