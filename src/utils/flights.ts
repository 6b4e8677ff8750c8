import moment from 'moment';

import { ISO_DATE_FORMAT, type IsoDate } from './dates';

const MINUTES_PER_HOUR = 60;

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

/** "4 h 05", "4 h" or "55 min", with no-break spaces. The units are the same in both languages. */
export function formatFlightDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes}\u00A0min`;
  }
  const minutesSuffix = minutes > 0 ? `\u00A0${String(minutes).padStart(2, '0')}` : '';
  return `${hours}\u00A0h${minutesSuffix}`;
}
