import {formatMoney} from '@repside/contract/money';
import {type FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {mergeClasses} from '@/utils/mergeClasses';

/** One line of a receipt. A total sits under a rule. */
export const AmountLine: FC<{label: string; cents: number; isTotal?: boolean}> = ({label, cents, isTotal}) => (
  <View accessible className={mergeClasses('flex-row items-center justify-between gap-10 border-fill', isTotal && 'border-t pt-8')}>
    <Typography variant={isTotal ? 'strong' : 'body'} tone={isTotal ? 'ink' : 'muted'} className="shrink">{label}</Typography>
    <Typography variant={isTotal ? 'figure' : 'body'}>{cents < 0 ? '−' : ''}{formatMoney(Math.abs(cents))}</Typography>
  </View>
);
