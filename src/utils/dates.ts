import moment from 'moment';
import 'moment/locale/it';

import type { Language } from './language';

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type IsoDate = string;

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const DATE_FORMATS = {
  short: 'D MMM',
  shortWithWeekday: 'ddd D MMM',
  shortWithYear: 'D MMM YYYY',
  long: 'D MMMM',
  longWithWeekday: 'dddd D MMMM',
  longWithYear: 'D MMMM YYYY',
  longWithTime: 'D MMMM, HH:mm',
  month: 'MMMM',
  monthWithYear: 'MMMM YYYY',
  day: 'D',
  weekday: 'ddd',
  weekdayWithDay: 'ddd D',
  numeric: 'DD/MM/YYYY',
  time: 'HH:mm',
};
export type DateStyle = keyof typeof DATE_FORMATS;

/** Formats a date, or an instant in the phone's time zone. */
export function formatDate(isoValue: string, style: DateStyle, language: Language): string {
  return moment(isoValue).locale(language).format(DATE_FORMATS[style]);
}

/** "12 – 19 giugno" within one month, and "28 giu – 5 lug" across months. */
export function formatDateRange(startDate: IsoDate, endDate: IsoDate, language: Language): string {
  if (startDate === endDate) {
    return formatDate(startDate, 'long', language);
  }
  if (moment(startDate).isSame(endDate, 'month')) {
    return `${moment(startDate).date()} – ${formatDate(endDate, 'long', language)}`;
  }
  return `${formatDate(startDate, 'short', language)} – ${formatDate(endDate, 'short', language)}`;
}

const DAYS_WITH_ELIDED_ARTICLE = [1, 8, 11];

/** Adds the Italian article that the day requires: "il 13 maggio", but "l’8 gennaio". */
export function formatDateWithArticle(
  isoValue: string,
  style: DateStyle,
  language: Language,
): string {
  const text = formatDate(isoValue, style, language);
  if (language !== 'it') {
    return text;
  }
  return DAYS_WITH_ELIDED_ARTICLE.includes(moment(isoValue).date()) ? `l’${text}` : `il ${text}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return moment.utc(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

const MINUTES_PER_HOUR = 60;

/** "4 h 05", "4 h" or "55 min", with no-break spaces. The units are the same in both languages. */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes}\u00A0min`;
  }
  const minutesSuffix = minutes > 0 ? `\u00A0${String(minutes).padStart(2, '0')}` : '';
  return `${hours}\u00A0h${minutesSuffix}`;
}
