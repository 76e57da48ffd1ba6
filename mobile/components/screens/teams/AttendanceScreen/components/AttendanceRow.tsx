import {RSVP_LABELS} from '@repside/contract/teamEvents';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {joinDetails} from '@/components/screens/teams/shared/teamText';
import {type TeamEventPlayer} from '@/generated/types.gen';

const PRESENT_STYLE = {label: 'Here', icon: 'check-circle', tone: 'good'} as const;
const ABSENT_STYLE = {label: 'Absent', icon: 'circle-outline', tone: 'muted'} as const;

export const AttendanceRow: FC<{player: TeamEventPlayer & {isPresent: boolean}; onToggle(): void}> = ({player, onToggle}) => {
  const {name, jerseyNumber, answer, isPresent} = player;
  const {label, icon, tone} = isPresent ? PRESENT_STYLE : ABSENT_STYLE;
  return (
    <Touchable role="checkbox" aria-checked={isPresent} onPress={onToggle}>
      <ListRow
        className="py-6"
        leading={<Avatar name={name} url={player.avatarUrl} size={36} shape="circle" />}
        title={name}
        subtitle={joinDetails(jerseyNumber && `#${jerseyNumber}`, answer ? RSVP_LABELS[answer] : 'No reply')}
        trailing={(
          <View className="flex-row items-center gap-5">
            <Typography variant="label" tone={tone}>{label}</Typography>
            <Icon name={icon} size={26} tone={tone} />
          </View>
        )}
      />
    </Touchable>
  );
};
