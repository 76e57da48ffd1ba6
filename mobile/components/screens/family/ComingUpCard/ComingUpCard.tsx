import {useNavigation} from '@react-navigation/native';
import {getFirstName} from '@repside/contract/people';
import {getFirstDate} from '@repside/contract/teamEvents';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {formatTimeOfDay, joinDetails} from '@/components/screens/teams/shared/teamText';
import {listAgendaInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {useOpenPath} from '@/hooks/useOpenPath';
import {CURSOR_PAGING} from '@/utils/cursorPaging';

const ITEM_COUNT = 3;

/** The children's next sessions and team events, from the first page of the agenda. */
export const ComingUpCard: FC<{childIds: string[]}> = ({childIds}) => {
  const navigation = useNavigation();
  const openPath = useOpenPath();
  const {data} = useInfiniteQuery({...listAgendaInfiniteOptions(), ...CURSOR_PAGING});
  const items = (data?.pages[0]?.items ?? [])
    .map((item) => ({...item, people: item.people.filter(({id}) => childIds.includes(id))}))
    .filter(({isCancelled, people}) => !isCancelled && people.length > 0)
    .slice(0, ITEM_COUNT);
  return items.length > 0 && (
    <Card title="Coming up" trailing={<TextLink label="Full agenda" onPress={() => navigation.navigate('Agenda')} />}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<DateTile date={getFirstDate(item)} />}
            title={item.title}
            subtitle={joinDetails(formatTimeOfDay(item), item.isPending ? 'Pending' : item.locationName)}
            trailing={childIds.length > 1 && (
              <View className="max-w-[30%] items-end gap-5">{item.people.map(({id, name}) => <Badge key={id} label={getFirstName(name)} />)}</View>
            )}
            onPress={() => openPath(item.path)}
          />
        ))}
      </RowGroup>
    </Card>
  );
};
