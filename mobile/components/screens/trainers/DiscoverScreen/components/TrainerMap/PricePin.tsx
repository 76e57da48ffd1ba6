import {type Point} from '@repside/contract/geo';
import {formatPrice} from '@repside/contract/money';
import {type FC} from 'react';
import {View} from 'react-native';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerResult} from '@/generated/types.gen';
import {mergeClasses} from '@/utils/mergeClasses';
import {PIN_SIZE} from './layout';

interface PricePinProps {
  trainers: TrainerResult[];
  position: Point;
  isSelected: boolean;
  onPress(): void;
}

/** The lowest hourly rate among `trainers`, and their count if there are several. */
export const PricePin: FC<PricePinProps> = ({trainers, position, isSelected, onPress}) => {
  const price = formatPrice(Math.min(...trainers.map(({hourlyRateCents}) => hourlyRateCents)));
  const isCluster = trainers.length > 1;
  const frame = {left: position.x - PIN_SIZE.width, top: position.y - PIN_SIZE.height / 2, width: 2 * PIN_SIZE.width};
  return (
    <View pointerEvents="box-none" className="absolute items-center" style={frame}>
      <Touchable aria-label={isCluster ? `${trainers.length} trainers from ${price}` : `1 trainer at ${price}`} onPress={onPress} className="justify-center">
        <View
          className={mergeClasses(
            'h-32 min-w-44 flex-row items-center justify-center gap-4 rounded-full border-2 border-card px-9 shadow-card',
            isSelected ? 'bg-accent' : 'bg-ink',
            isCluster && 'pl-4',
          )}
        >
          {isCluster && (
            <View className="h-20 min-w-20 items-center justify-center rounded-full bg-card px-4">
              <Typography variant="label" allowFontScaling={false} className="text-[12px]">{trainers.length}</Typography>
            </View>
          )}
          <Typography variant="figure" tone={isSelected ? 'white' : 'card'} allowFontScaling={false} className="text-[17px]">
            {price}{isCluster ? '+' : ''}
          </Typography>
        </View>
      </Touchable>
    </View>
  );
};
