import {DAY_MS} from '@repside/contract/time';
import {type FC} from 'react';
import {View} from 'react-native';
import {useNow} from '@/hooks/useNow';
import {formatDuration} from '@/utils/displayTime';
import {Card} from '../Card/Card';
import {Typography} from '../Typography/Typography';

interface CountdownCardProps {
  /** For example "Next session". */
  label: string;
  title: string;
  subtitle: string;
  startAt: string;
  /** Replaces the countdown when `startAt` is not a real clock time. */
  figure?: string;
  onPress(): void;
}

function formatCountdown(remainingMs: number): string {
  if (remainingMs <= 0) return 'Now';
  return remainingMs < DAY_MS ? new Date(remainingMs).toISOString().slice(11, 19) : formatDuration(remainingMs);
}

/** The countdown sits beside the text, or wraps under text that needs the full width. */
export const CountdownCard: FC<CountdownCardProps> = ({label, title, subtitle, startAt, figure, onPress}) => {
  const now = useNow(1000);
  return (
    <Card onPress={onPress} className="flex-row flex-wrap items-center gap-x-10 gap-y-0">
      <View className="max-w-full grow">
        <Typography variant="caption">{label}</Typography>
        <Typography variant="heading">{title}</Typography>
        <Typography variant="caption">{subtitle}</Typography>
      </View>
      <Typography variant="display" tone="link" className="text-[36px]" style={{fontVariant: ['tabular-nums']}} maxFontSizeMultiplier={1.2}>
        {figure ?? formatCountdown(Date.parse(startAt) - now)}
      </Typography>
    </Card>
  );
};
