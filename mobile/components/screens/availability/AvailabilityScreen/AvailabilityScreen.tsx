import {MAX_LEAD_DAYS, MIN_LEAD_HOURS} from '@repside/contract/availability';
import {DAY_MS} from '@repside/contract/time';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getAvailabilityOptions} from '@/generated/@tanstack/react-query.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {DateExceptionsCard} from './components/DateExceptionsCard';
import {PlacesCard} from './components/PlacesCard';
import {WeeklyHoursCard} from './components/WeeklyHoursCard';

const isWithinBookingRange = (instant: string): boolean => Date.parse(instant) < Date.now() + MAX_LEAD_DAYS * DAY_MS;

export const AvailabilityScreen: FC = () => {
  const query = useQuery(getAvailabilityOptions());
  return (
    <Page title="Availability">
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {(availability) => (
            <>
              {availability.verifiedUntil !== null && isWithinBookingRange(availability.verifiedUntil) && (
                <Callout
                  variant="waiting"
                  title="Renew your documents"
                  text={`Until you do, no time after ${formatVenueTime(availability.verifiedUntil, 'dayTime', availability.timeZone)} is offered.`}
                />
              )}
              <WeeklyHoursCard availability={availability} />
              <DateExceptionsCard exceptions={availability.exceptions} />
              <PlacesCard locations={availability.locations} />
              <Typography variant="caption" className="px-15 py-5 text-center">
                Families can book from {MIN_LEAD_HOURS} hours to {MAX_LEAD_DAYS} days ahead. Changes here never move or cancel a booking.
              </Typography>
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
