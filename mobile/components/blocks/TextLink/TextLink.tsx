import {type FC} from 'react';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

/** An inline action such as "See all". Negative margins keep its 44-point target from enlarging the row. */
export const TextLink: FC<{label: string; onPress(): void; isDisabled?: boolean}> = ({label, onPress, isDisabled}) => (
  <Touchable disabled={isDisabled} onPress={() => onPress()} className="-mx-10 -my-12 justify-center px-10">
    <Typography variant="strong" tone="link">{label}</Typography>
  </Touchable>
);
