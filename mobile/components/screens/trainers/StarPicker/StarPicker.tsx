import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';

const STAR_LABELS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

/** `value` is 0 until a rating is chosen. */
export const StarPicker: FC<{value: number; onChange(stars: number): void}> = ({value, onChange}) => (
  <View className="flex-row flex-wrap items-center gap-x-10">
    <View role="radiogroup" aria-label="Rating" className="-ml-5 flex-row">
      {STAR_LABELS.map((label, index) => (
        <Touchable
          key={label}
          role="radio"
          aria-label={formatCount(index + 1, 'star')}
          aria-checked={value === index + 1}
          onPress={() => onChange(index + 1)}
          className="w-44 items-center justify-center"
        >
          <Icon name={index < value ? 'star' : 'star-outline'} size={38} tone={index < value ? 'star' : 'muted'} />
        </Touchable>
      ))}
    </View>
    <Typography variant="strong">{STAR_LABELS[value - 1]}</Typography>
  </View>
);
