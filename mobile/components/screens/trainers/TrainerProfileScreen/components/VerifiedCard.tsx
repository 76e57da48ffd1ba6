import {getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';

export const VerifiedCard: FC<{trainerName: string}> = ({trainerName}) => (
  <Card title="What Verified covers" trailing={<Icon name="check-decagram" tone="good" />}>
    <RowGroup>
      <ListRow leading={<Icon name="card-account-details-outline" tone="good" />} title="Government ID" subtitle="In date, and matches this profile" />
      <ListRow leading={<Icon name="shield-check-outline" tone="good" />} title="Background-check certificate" subtitle="In date, with a passing result" />
    </RowGroup>
    <Typography variant="caption">
      Repside read {getFirstName(trainerName)}’s documents: the name, birth date, result and expiry. We did not contact the issuers.
      A parent may always watch a session.
    </Typography>
  </Card>
);
