import { addDays, countDaysBetween, type IsoDate } from '../dates';
import { createMonthWindow, isInWindow, type DateWindow } from './dateWindows';

/** A null `priceCents` marks a day as unavailable. */
export type DayPrice = { date: IsoDate; priceCents: number | null };

export type CalendarOptions = {
  prices: DayPrice[];
  minDate: IsoDate;
  maxDate: IsoDate;
  selectedDate: IsoDate | null;
  highlightedRange?: DateWindow | null;
  canSelectEmptyDays?: boolean;
};

export type CalendarDay = DayPrice & {
  isUnavailable: boolean;
  isLowestPrice: boolean;
  isSelectable: boolean;
  isSelected: boolean;
  isHighlighted: boolean;
};

/** Returns undefined when all `amounts` are equal, since none then stands out. */
export function findLowestAmount(amounts: number[]): number | undefined {
  return new Set(amounts).size > 1 ? Math.min(...amounts) : undefined;
}

export function listCalendarDays(month: IsoDate, options: CalendarOptions): CalendarDay[] {
  const { minDate, maxDate, selectedDate, highlightedRange, canSelectEmptyDays = false } = options;
  const monthWindow = createMonthWindow(month);
  const monthPrices = options.prices.filter(({ date }) => isInWindow(date, monthWindow));
  const centsByDate = new Map(monthPrices.map(({ date, priceCents }) => [date, priceCents]));
  const lowestCents = findLowestAmount(monthPrices.flatMap(({ priceCents }) => priceCents ?? []));
  const dayCount = countDaysBetween(monthWindow.dateFrom, monthWindow.dateTo) + 1;

  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(monthWindow.dateFrom, dayIndex);
    const priceCents = centsByDate.get(date) ?? null;
    const isInBounds = isInWindow(date, { dateFrom: minDate, dateTo: maxDate });
    return {
      date,
      priceCents,
      isUnavailable: centsByDate.get(date) === null,
      isLowestPrice: priceCents === lowestCents,
      isSelectable: isInBounds && (priceCents !== null || canSelectEmptyDays),
      isSelected: date === selectedDate,
      isHighlighted: isInBounds && !!highlightedRange && isInWindow(date, highlightedRange),
    };
  });
}
