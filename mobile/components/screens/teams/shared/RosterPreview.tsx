import {formatCount} from '@repside/contract/text';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Team} from '@/generated/types.gen';

const AVATAR_SIZE = 42;
const AVATAR_GAP = 5;
const DEFAULT_SLOT_COUNT = 7;

export const RosterPreview: FC<{team: Team; onPress(): void}> = ({team, onPress}) => {
  const [slotCount, setSlotCount] = useState(DEFAULT_SLOT_COUNT);
  const totalCount = team.playerCount + team.waitingCount;
  const players = team.rosterPreview.slice(0, totalCount > slotCount ? slotCount - 1 : slotCount);
  const fitSlots = (width: number): void => {
    // A screen lower in the stack reports a width of 0.
    if (width > 0) setSlotCount(Math.floor((width + AVATAR_GAP) / (AVATAR_SIZE + AVATAR_GAP)));
  };
  const emptyText = team.unclaimedCount > 0 ? `${formatCount(team.unclaimedCount, 'player')} invited.` : 'No players yet.';
  const names = players.map(({name, isNew}) => (isNew ? `${name} (new)` : name));

  return (
    <Touchable aria-label={[`Roster of ${team.name}`, formatCount(totalCount, 'player'), ...names].join(', ')} onPress={onPress} className="gap-10">
      <View className="flex-row items-center justify-between">
        <Typography variant="heading">Roster · {totalCount}</Typography>
        {team.waitingCount > 0 && <Badge variant="waiting" label={`${team.waitingCount} new`} />}
      </View>
      <View className="flex-row" style={{gap: AVATAR_GAP}} onLayout={({nativeEvent}) => fitSlots(nativeEvent.layout.width)}>
        {totalCount === 0 && <Typography tone="muted" className="flex-1">{emptyText} They appear here as soon as they join.</Typography>}
        {players.map(({id, name, avatarUrl, isNew}) => (
          <View key={id}>
            <Avatar name={name} url={avatarUrl} size={AVATAR_SIZE} shape="circle" />
            {isNew && <View className="absolute -right-1 -top-1 h-15 w-15 rounded-full border-2 border-card bg-star" />}
          </View>
        ))}
        {totalCount > players.length && (
          <View className="items-center justify-center rounded-full bg-fill" style={{width: AVATAR_SIZE, height: AVATAR_SIZE}}>
            <Typography variant="figure" allowFontScaling={false} className="text-[17px]">+{totalCount - players.length}</Typography>
          </View>
        )}
      </View>
    </Touchable>
  );
};
