import {type FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type OpeningWindow} from '@/generated/types.gen';
import {summarizeOpeningHours} from './formatSchedule';

export const OpeningHoursList: FC<{windows: OpeningWindow[]}> = ({windows}) => summarizeOpeningHours(windows).map(({days, hours}) => (
  <View key={days} className="flex-row justify-between gap-15">
    <Typography tone="muted">{days}</Typography>
    <Typography variant="strong" className="flex-1 text-right">{hours}</Typography>
  </View>
));
