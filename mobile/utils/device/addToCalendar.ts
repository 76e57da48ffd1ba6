import {createEventInCalendarAsync, requestCalendarPermissionsAsync} from 'expo-calendar/legacy';
import {Platform} from 'react-native';
import {type CalendarEntry} from '@/types/CalendarEntry';
import {DeviceError} from '@/utils/requestErrors';

const FIRST_IOS_WITHOUT_PERMISSION = 17;

/** Opens the system's new-event form. The legacy entry point is the only one that can do so without access to the user's calendars. */
export async function addToCalendar({title, startAt, endAt, timeZone, location}: CalendarEntry): Promise<void> {
  const needsPermission = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) throw new DeviceError('Turn on calendar access for Repside in Settings');
  await createEventInCalendarAsync({title, startDate: new Date(startAt), endDate: new Date(endAt), timeZone, location});
}
