import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {ContactRow} from '../ContactRow/ContactRow';
import {QuestionRow} from './components/QuestionRow';
import {FAQ_TOPICS} from './faqTopics';

export const FaqScreen: FC = () => (
  <Page title="FAQ">
    <ScrollArea>
      {FAQ_TOPICS.map(({icon, title, entries}) => (
        <Card key={title}>
          <View className="flex-row items-center gap-10">
            <Icon name={icon} size={24} tone="link" />
            <Typography role="heading" aria-level={2} variant="figure" className="flex-1">{title}</Typography>
          </View>
          <RowGroup>{entries.map((entry) => <QuestionRow key={entry.question} {...entry} />)}</RowGroup>
        </Card>
      ))}
      <Card className="py-5"><ContactRow title="Still stuck? Write to us" /></Card>
    </ScrollArea>
  </Page>
);
