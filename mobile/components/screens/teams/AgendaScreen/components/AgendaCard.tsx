import {formatInstant} from '@repside/contract/formatTime';
import {getFirstName} from '@repside/contract/people';
import {hasClockTime} from '@repside/contract/teamEvents';
import {compact} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';
import {formatTimeOfDay} from '@/components/screens/teams/shared/teamText';
import {type AgendaItem} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useOpenPath} from '@/hooks/useOpenPath';
import {formatVenueTime} from '@/utils/displayTime';
import {mergeClasses} from '@/utils/mergeClasses';

const KIND_ICONS = {practice: 'traffic-cone', game: 'scoreboard-outline', tournament: 'trophy-outline', session: 'whistle-outline'} as const;

export const AgendaCard: FC<{item: AgendaItem}> = ({item}) => {
  const openPath = useOpenPath();
  const member = useMember();
  const time = hasClockTime(item)
    ? `${formatInstant(item.startAt, 'time', item.timeZone)} – ${formatVenueTime(item.endAt, 'time', item.timeZone)}`
    : formatTimeOfDay(item);

  return (
    <Card className="gap-8 py-12" onPress={() => openPath(item.path)}>
      <View className="flex-row items-center gap-12">
        <View className="h-44 w-44 items-center justify-center rounded-[8px] bg-fill"><Icon name={KIND_ICONS[item.kind]} /></View>
        <View className="flex-1">
          <Typography variant="label" tone={item.isCancelled ? 'muted' : 'link'}>{time}</Typography>
          <Typography variant="heading" className={item.isCancelled ? 'line-through' : 'no-underline'}>{item.title}</Typography>
          <Typography variant="caption">{compact([item.teamName, item.locationName]).join('\n')}</Typography>
        </View>
        <View className="max-w-[30%] items-end gap-5">
          {item.people.filter(({id}) => id !== member.id).map(({id, name}) => <Badge key={id} label={getFirstName(name)} />)}
          {item.isCancelled && <Badge variant="danger" label="Cancelled" />}
          {item.isPending && <Badge variant="waiting" label="Pending" />}
        </View>
      </View>
      {item.clashes.map(({id, label, isSamePerson}) => (
        <View key={id} className={mergeClasses('flex-row items-center gap-6 rounded-sm px-8 py-5', isSamePerson ? 'bg-waiting-tint' : 'bg-fill')}>
          <Icon name={isSamePerson ? 'alert-outline' : 'car-outline'} size={16} tone={isSamePerson ? 'waiting' : 'muted'} />
          <Typography variant="label" tone={isSamePerson ? 'waiting' : 'muted'} className="flex-1">
            {isSamePerson ? 'Clashes with' : 'Same time as'} {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
};
