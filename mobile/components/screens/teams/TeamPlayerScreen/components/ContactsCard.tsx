import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TeamPlayerRecord} from '@/generated/types.gen';
import {openExternalUrl} from '@/utils/device/openExternalUrl';

// In a `tel:` URL a comma is the pause before an extension.
const buildPhoneUrl = (phone: string): string => `tel:${phone.replace(/e?xt?/i, ',').replace(/[^\d+,]/g, '')}`;

export const ContactsCard: FC<{player: TeamPlayerRecord}> = ({player: {contacts, contactPhone}}) => (
  <Card title="Contacts" trailing={<Typography variant="caption">Only coaches see these</Typography>}>
    {contacts.length === 0 && !contactPhone ? <Typography tone="muted">No guardian is linked to this player yet.</Typography> : (
      <RowGroup>
        {contacts.map(({name, email}) => (
          <ListRow
            key={email}
            icon="email-outline"
            title={name}
            subtitle={email}
            onPress={() => openExternalUrl(`mailto:${email}`, 'This device has no mail app')}
          />
        ))}
        {contactPhone !== '' && (
          <ListRow icon="phone-outline" title={contactPhone} onPress={() => openExternalUrl(buildPhoneUrl(contactPhone), 'This device can’t make calls')} />
        )}
      </RowGroup>
    )}
  </Card>
);
