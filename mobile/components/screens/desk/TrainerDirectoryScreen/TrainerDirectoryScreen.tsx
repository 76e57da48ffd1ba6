import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {TextField} from '@/components/blocks/TextField/TextField';
import {searchTrainerDirectoryInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {TrainerStatusBadge} from '../TrainerStatusBadge/TrainerStatusBadge';

const SCOPES = [{value: 'all', label: 'All'}, {value: 'suspended', label: 'Suspended'}] as const;

export const TrainerDirectoryScreen: FC<ScreenProps<'TrainerDirectory'>> = ({navigation}) => {
  const [text, setText] = useState('');
  const [scope, setScope] = useState<'all' | 'suspended'>('all');
  const query = useInfiniteQuery({
    ...searchTrainerDirectoryInfiniteOptions({query: {text: text.trim(), scope}}),
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    meta: {skipPersistence: text !== ''},
  });
  const filters = (
    <View className="gap-10">
      <TextField
        label="Name, username or e-mail"
        placeholder="Search trainers"
        value={text}
        onChange={setText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      <SegmentedTabs options={SCOPES} value={scope} onChange={setScope} />
    </View>
  );
  return (
    <Page title="Trainers" subheader={filters}>
      <PagedList
        query={query}
        renderItem={(trainer) => (
          <Card className="py-3" onPress={() => navigation.navigate('TrainerRecord', {trainerId: trainer.id})}>
            <ListRow
              leading={<Avatar name={trainer.name} />}
              title={trainer.name}
              subtitle={`${trainer.city}, ${trainer.state}`}
              trailing={<TrainerStatusBadge trainer={trainer} />}
            />
          </Card>
        )}
        empty={text || scope === 'all'
          ? {icon: 'account-search-outline', title: 'No trainers found', text: 'Try part of the name, or the whole e-mail address. A deleted account is found only by its address.'}
          : {icon: 'account-check-outline', title: 'Nobody is suspended', text: 'To suspend a trainer, find them under All and open their record.'}}
      />
    </Page>
  );
};
