import moment from 'moment';

import type { SearchCriteria } from '../../../api/generated';
import { addDays, countDaysBetween, ISO_DATE_FORMAT, type IsoDate } from '../dates';

/** An inclusive range of departure dates. */
export type DateWindow = { dateFrom: IsoDate; dateTo: IsoDate };

export type DateCriteria = Pick<SearchCriteria, 'dateFrom' | 'dateTo'>;

export const OPEN_DATES = { dateFrom: null, dateTo: null } satisfies DateCriteria;

export const FLEXIBILITIES = [0, 3, 7] as const;

/** The number of days that a window extends on each side of its centre. */
export type Flexibility = (typeof FLEXIBILITIES)[number];

export function getDateWindow({ dateFrom, dateTo }: DateCriteria): DateWindow | null {
  return dateFrom && dateTo ? { dateFrom, dateTo } : null;
}

export function createFlexibleWindow(date: IsoDate, flexibility: Flexibility): DateWindow {
  return { dateFrom: addDays(date, -flexibility), dateTo: addDays(date, flexibility) };
}

export function createMonthWindow(date: IsoDate): DateWindow {
  return { dateFrom: getMonthStart(date), dateTo: addDays(getMonthStart(date, 1), -1) };
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  return moment.utc(date).startOf('month').add(monthOffset, 'months').format(ISO_DATE_FORMAT);
}

export function isMonthWindow({ dateFrom, dateTo }: DateWindow): boolean {
  const monthWindow = createMonthWindow(dateFrom);
  return dateFrom === monthWindow.dateFrom && dateTo === monthWindow.dateTo;
}

export function isInWindow(date: IsoDate, { dateFrom, dateTo }: DateWindow): boolean {
  return dateFrom <= date && date <= dateTo;
}

/** Returns null for open dates, and for a window of any other length, such as a month. */
export function getFlexibleDate(
  criteria: DateCriteria,
): { date: IsoDate; flexibility: Flexibility } | null {
  const dateWindow = getDateWindow(criteria);
  if (!dateWindow) {
    return null;
  }
  const dayCount = countDaysBetween(dateWindow.dateFrom, dateWindow.dateTo);
  const flexibility = FLEXIBILITIES.find((option) => option * 2 === dayCount);
  return flexibility === undefined ? null : { date: getCenterDate(dateWindow), flexibility };
}

export function getCenterDate({ dateFrom, dateTo }: DateWindow): IsoDate {
  return addDays(dateFrom, Math.floor(countDaysBetween(dateFrom, dateTo) / 2));
}
