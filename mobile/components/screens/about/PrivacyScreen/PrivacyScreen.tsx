import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {FactList} from '@/components/blocks/FactList/FactList';
import {HeroBanner} from '@/components/blocks/HeroBanner/HeroBanner';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {ContactRow} from '../ContactRow/ContactRow';
import {PRIVACY_SECTIONS} from './privacySections';

export const PrivacyScreen: FC = () => (
  <Page title="Privacy notice">
    <ScrollArea>
      <HeroBanner
        icon="shield-lock-outline"
        title="We never sell your data"
        text="We collect your name, e-mail, location and profile details only to run Repside. There are no ads and no trackers."
      />
      {PRIVACY_SECTIONS.map(({title, facts}) => <Card key={title} title={title}><FactList facts={facts} /></Card>)}
      <Card className="py-5"><ContactRow title="Questions about your data" /></Card>
    </ScrollArea>
  </Page>
);
