import { findLowestAmount, type DayPrice } from './calendarDays';
import { countDaysBetween, type IsoDate } from '../dates';
import { getCenterDate, getMonthStart, isInWindow, type DateWindow } from './dateWindows';
import type { DatePrice } from '../../../api/generated';

export function listDayPrices(items: DatePrice[]): DayPrice[] {
  return items.map(({ date, pricePerPersonCents }) => ({ date, priceCents: pricePerPersonCents }));
}

export function findLowestPriceCents(items: DatePrice[]): number | undefined {
  return findLowestAmount(items.map((item) => item.pricePerPersonCents));
}

/** Returns the lowest price of each month in `items`, dated on the month's first day. */
export function listMonthPrices(items: DatePrice[]): DatePrice[] {
  const centsByMonth = new Map<IsoDate, number>();
  for (const { date, pricePerPersonCents } of items) {
    const month = getMonthStart(date);
    centsByMonth.set(month, Math.min(pricePerPersonCents, centsByMonth.get(month) ?? Infinity));
  }
  return [...centsByMonth].map(([date, pricePerPersonCents]) => ({ date, pricePerPersonCents }));
}

/** Returns the `count` items nearest to `date`. Both `items` and the result are in date order. */
export function findNearestDates(items: DatePrice[], date: IsoDate, count: number): DatePrice[] {
  const earlierCount = items.filter((item) => item.date < date).length;
  const getDistance = (item: DatePrice): number => Math.abs(countDaysBetween(date, item.date));
  return items
    .slice(Math.max(0, earlierCount - count), earlierCount + count)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, count)
    .sort((first, second) => countDaysBetween(second.date, first.date));
}

/** Returns the index of the middle item in `dateWindow`, or of the nearest one if it has none. */
export function findCenterIndex(items: DatePrice[], dateWindow: DateWindow): number {
  const windowItems = items.filter(({ date }) => isInWindow(date, dateWindow));
  const centerItem =
    windowItems[Math.floor((windowItems.length - 1) / 2)] ??
    findNearestDates(items, getCenterDate(dateWindow), 1)[0];
  return centerItem ? items.indexOf(centerItem) : 0;
}
