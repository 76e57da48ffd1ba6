import {memoize} from 'es-toolkit';

const getFormat = memoize((timeZone) => new Intl.DateTimeFormat('sv-SE', {timeZone, dateStyle: 'short', timeStyle: 'short'}));

/** Reads the wall clock through `Intl` alone, as an oracle that shares no code with contract/time.ts. */
export function readWallClock(epochMs, timeZone) {
  const [date, hour, minute] = getFormat(timeZone).format(epochMs).split(/[ :]/);
  return {date, minuteOfDay: Number(hour) * 60 + Number(minute)};
}
