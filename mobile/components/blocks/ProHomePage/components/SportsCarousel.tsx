import {type Sport, SPORT_LABELS} from '@repside/contract/sports';
import {type FC, useEffect} from 'react';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {SPORT_ICONS} from '@/utils/sportIcons';
import {Chip} from '../../Chip/Chip';
import {ChipCarousel} from '../../ChipCarousel/ChipCarousel';

export interface SportsCarouselProps {
  sports: Sport[];
  /** Null shows all sports. Tapping the selected sport clears it. */
  selectedSport: Sport | null;
  onSelectSport(sport: Sport | null): void;
}

const SLIDE_DISTANCE = 40;

export const SportsCarousel: FC<SportsCarouselProps> = ({sports, selectedSport, onSelectSport}) => {
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));
  return (
    <Animated.View style={slideStyle}>
      <ChipCarousel>
        {sports.map((sport) => (
          <Chip
            key={sport}
            surface="hero"
            icon={SPORT_ICONS[sport]}
            label={SPORT_LABELS[sport]}
            isSelected={sport === selectedSport}
            onPress={() => onSelectSport(sport === selectedSport ? null : sport)}
          />
        ))}
      </ChipCarousel>
    </Animated.View>
  );
};
