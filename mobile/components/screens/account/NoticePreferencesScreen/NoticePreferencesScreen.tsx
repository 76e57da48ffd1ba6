import {type MutableCategory} from '@repside/contract/inputs/account';
import {type Role} from '@repside/contract/roles';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getNoticePreferencesOptions} from '@/generated/@tanstack/react-query.gen';
import {useMember} from '@/hooks/useAccount';
import {ChannelToggle} from './components/ChannelToggle';

const CATEGORY_ROWS: {category: MutableCategory; title: string; subtitle: string; roles?: Role[]}[] = [
  {category: 'bookings', title: 'Bookings', subtitle: 'Requests, changes and refunds'},
  {category: 'reminders', title: 'Reminders', subtitle: 'Before a session or a deadline'},
  {category: 'payouts', title: 'Payouts', subtitle: 'Earnings on their way', roles: ['trainer']},
  {category: 'reviews', title: 'Reviews', subtitle: 'New reviews and replies'},
  {category: 'teams', title: 'Teams', subtitle: 'Events, news and rosters'},
  {category: 'facilities', title: 'Facilities', subtitle: 'Links and sessions', roles: ['trainer', 'facility']},
  {category: 'videos', title: 'Videos', subtitle: 'When a clip is published or hidden'},
];

const COLUMN_HEADINGS = (
  <View className="-mr-8 flex-row">
    {['Push', 'E-mail'].map((heading) => <Typography key={heading} variant="label" tone="muted" className="w-48 text-center">{heading}</Typography>)}
  </View>
);

export const NoticePreferencesScreen: FC = () => {
  const {role} = useMember();
  const query = useQuery(getNoticePreferencesOptions());
  return (
    <Page title="Notifications">
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {({mutedPushCategories, mutedEmailCategories}) => (
            <Card title="Tell me about" trailing={COLUMN_HEADINGS}>
              <RowGroup>
                {CATEGORY_ROWS.filter(({roles}) => !roles || roles.includes(role)).map(({category, title, subtitle}) => (
                  <ListRow
                    key={category}
                    title={title}
                    subtitle={subtitle}
                    trailing={(
                      <View className="-mr-8 flex-row">
                        <ChannelToggle label={`${title} by push`} category={category} channel="push" isEnabled={!mutedPushCategories.includes(category)} />
                        <ChannelToggle label={`${title} by e-mail`} category={category} channel="email" isEnabled={!mutedEmailCategories.includes(category)} />
                      </View>
                    )}
                  />
                ))}
              </RowGroup>
            </Card>
          )}
        </QueryView>
        <Callout text="Everything still appears in Activity. Notices about your account and your family are always sent." />
      </ScrollArea>
    </Page>
  );
};
