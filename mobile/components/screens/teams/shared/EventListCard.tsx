import {formatLocalDate} from '@repside/contract/formatTime';
import {getFirstDate} from '@repside/contract/teamEvents';
import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TeamEvent} from '@/generated/types.gen';
import {mergeClasses} from '@/utils/mergeClasses';
import {EventRow} from './EventRow';

const formatMonth = (event: TeamEvent | undefined): string | undefined => event && formatLocalDate(getFirstDate(event), 'monthYear');

/** An event in a schedule, under a heading if it is the first of its month. `children` go below its row. */
export const EventListCard: FC<PropsWithChildren<{event: TeamEvent; previousEvent: TeamEvent | undefined}>> = ({event, previousEvent, children}) => {
  const month = formatMonth(event);
  return (
    <View className="gap-5">
      {month !== formatMonth(previousEvent) && <Typography role="heading" aria-level={2} variant="figure" className="text-[20px]">{month}</Typography>}
      <Card className={mergeClasses('gap-0 py-2', event.tournamentId ? 'ml-20' : 'ml-0')}>
        <EventRow event={event} />
        {children}
      </Card>
    </View>
  );
};
