import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {formatSports} from '@repside/contract/sports';
import {formatCount} from '@repside/contract/text';
import {MINUTE_MS} from '@repside/contract/time';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';
import {PALETTES} from '@/theme/palettes';
import {formatDuration} from '@/utils/displayTime';
import {formatAgeRange, formatRating} from '@/utils/displayTrainer';

const LONG_NAME_LENGTH = 22;

const Figure: FC<{value: string; label: string}> = ({value, label}) => (
  <View accessible className="grow items-center">
    <Typography variant="figure" tone="white">{value}</Typography>
    <Typography variant="caption" tone="hero-muted">{label}</Typography>
  </View>
);

const formatReplyTime = (minutes: number): string => formatDuration((minutes < 60 ? minutes : Math.round(minutes / 60) * 60) * MINUTE_MS);

/** A trainer's identity and figures, for drawing on the hero gradient. */
export const ProfileSummary: FC<{trainer: TrainerProfile}> = ({trainer}) => {
  const {sessionCount, repeatClientCount, replyMinutes} = trainer.figures;
  return (
    <View className="gap-15">
      <View className="flex-row items-start gap-12">
        <Avatar name={trainer.name} url={trainer.avatarUrl} size={88} />
        <View className="flex-1 gap-1">
          <Typography role="heading" variant={trainer.name.length > LONG_NAME_LENGTH ? 'figure' : 'title'} tone="white">{trainer.name}</Typography>
          {trainer.sports.length > 0 && <Typography tone="white">{formatSports(trainer.sports)}</Typography>}
          <Typography tone="hero-muted">{trainer.city}, {trainer.state} · {formatAgeRange(trainer.minAge, trainer.maxAge)}</Typography>
          {trainer.isListed && (
            <View className="flex-row items-center gap-4 pt-2">
              <MaterialCommunityIcons aria-hidden name="check-decagram" size={17} color={PALETTES.dark.good} />
              <Typography variant="strong" tone="white">Verified</Typography>
            </View>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-10">
        {trainer.ratingCount > 0
          ? <Figure value={formatRating(trainer.ratingAvg)} label={formatCount(trainer.ratingCount, 'review')} />
          : <Figure value="New" label="no reviews yet" />}
        {sessionCount > 0
          ? <Figure value={sessionCount.toLocaleString('en-US')} label={sessionCount === 1 ? 'session' : 'sessions'} />
          : <Figure value={trainer.experienceYears > 0 ? formatCount(trainer.experienceYears, 'year') : 'First year'} label="coaching" />}
        {repeatClientCount > 0 && <Figure value={String(repeatClientCount)} label={repeatClientCount === 1 ? 'repeat client' : 'repeat clients'} />}
        {replyMinutes !== null && <Figure value={formatReplyTime(replyMinutes)} label="usual reply" />}
      </View>
    </View>
  );
};
