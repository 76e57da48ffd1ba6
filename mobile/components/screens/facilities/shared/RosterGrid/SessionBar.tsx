import {ROSTER_STATUS_LABELS} from '@repside/contract/facilities';
import {type FC} from 'react';
import {View} from 'react-native';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getIdentityGradient} from '@/theme/palettes';
import {formatVenueTime} from '@/utils/displayTime';
import {mergeClasses} from '@/utils/mergeClasses';
import {type GridSession} from './buildGridLayout';

interface SessionBarProps {
  session: GridSession;
  timeZone: string;
  position: {left: number; width: number};
  /** The grid's horizontal offset. The label follows it, so that a bar that is partly scrolled away shows the start of its text. */
  scrollOffset: SharedValue<number>;
  showsAthlete: boolean;
  onPress(): void;
}

const UNCONFIRMED_LOOKS = {
  pending: {classes: 'border border-dashed border-waiting bg-waiting-tint', tone: 'waiting'},
  cancelled: {classes: 'border border-link bg-link-tint', tone: 'link'},
} as const;

/** A confirmed or completed session has its trainer's colour. */
export const SessionBar: FC<SessionBarProps> = ({session: {booking, label}, timeZone, position, scrollOffset, showsAthlete, onPress}) => {
  const {status, trainerName, athleteName, spaceName} = booking;
  const look = status === 'pending' || status === 'cancelled' ? UNCONFIRMED_LOOKS[status] : undefined;
  const textProps = {tone: look?.tone ?? 'white', numberOfLines: 1, maxFontSizeMultiplier: 1.2} as const;
  const labelStyle = useAnimatedStyle(() => ({transform: [{translateX: Math.max(0, scrollOffset.get() - position.left)}]}));
  return (
    <Touchable
      aria-label={`${trainerName} with ${athleteName}, ${formatVenueTime(booking.startAt, 'time', timeZone)}, ${spaceName}, ${ROSTER_STATUS_LABELS[status]}`}
      onPress={onPress}
      className="absolute h-44 px-1 py-3"
      style={position}
    >
      <View
        className={mergeClasses('flex-1 justify-center overflow-hidden rounded-sm pl-4', look?.classes)}
        style={look ? undefined : {backgroundColor: getIdentityGradient(trainerName)[0]}}
      >
        <Animated.View style={labelStyle}>
          <Typography variant="label" className={showsAthlete ? 'text-[12px]' : 'text-[11px]'} {...textProps}>{label}</Typography>
          {showsAthlete && <Typography variant="label" className="font-regular text-[11px]" {...textProps}>{athleteName}</Typography>}
        </Animated.View>
      </View>
    </Touchable>
  );
};
