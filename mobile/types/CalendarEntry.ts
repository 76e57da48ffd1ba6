export interface CalendarEntry {
  id: string;
  title: string;
  startAt: string;
  endAt: string;
  timeZone: string;
  location: string;
}
