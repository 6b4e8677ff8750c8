import moment from 'moment';

import { ISO_DATE_FORMAT, type IsoDate } from '../dates';

// `localTime` has no offset. It is parsed as UTC, because a daylight-saving change in the phone's
// zone would move a time that falls in the skipped hour.

export function formatFlightTime(localTime: string): string {
  return moment.utc(localTime).format('HH:mm');
}

export function getFlightDate(localTime: string): IsoDate {
  return moment.utc(localTime).format(ISO_DATE_FORMAT);
}

/** "+1" for a next-day arrival, and an empty string for a same-day arrival. */
export function formatDayOffset(dayOffset: number): string {
  if (dayOffset === 0) {
    return '';
  }
  return dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}`;
}
