import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type BookingDetail} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {mergeClasses} from '@/utils/mergeClasses';

export const TimelineCard: FC<{booking: BookingDetail}> = ({booking: {timeline, timeZone}}) => (
  <Card title="Timeline">
    <View>
      {timeline.map(({id, title, text, createdAt}, index) => {
        const isLatest = index === timeline.length - 1;
        return (
          <View key={id} className="flex-row gap-12">
            <View className="items-center pt-5">
              <View className={mergeClasses('h-11 w-11 rounded-full border-2', isLatest ? 'border-link bg-link' : 'border-muted bg-card')} />
              {!isLatest && <View className="-mb-2 mt-3 w-2 flex-1 bg-fill" />}
            </View>
            <View className={mergeClasses('flex-1', !isLatest && 'pb-12')}>
              <Typography variant="strong">{title}</Typography>
              {text ? <Typography className="text-[14px]">{text}</Typography> : null}
              <Typography variant="caption">{formatVenueTime(createdAt, 'dayTime', timeZone)}</Typography>
            </View>
          </View>
        );
      })}
    </View>
  </Card>
);
