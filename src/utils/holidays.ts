import { addDays, type IsoDate } from './dates';

/** The Italian public holidays with a fixed date, as MM-DD. */
const HOLIDAYS = [
  { holiday: 'christmas', monthAndDay: '12-25' },
  { holiday: 'newYear', monthAndDay: '01-01' },
  { holiday: 'epiphany', monthAndDay: '01-06' },
  { holiday: 'liberationDay', monthAndDay: '04-25' },
  { holiday: 'labourDay', monthAndDay: '05-01' },
  { holiday: 'republicDay', monthAndDay: '06-02' },
  { holiday: 'assumption', monthAndDay: '08-15' },
  { holiday: 'allSaints', monthAndDay: '11-01' },
  { holiday: 'immaculateConception', monthAndDay: '12-08' },
] as const;

export type Holiday = (typeof HOLIDAYS)[number]['holiday'];

/** Returns a fixed-date holiday between `departureDate` and the return date, both inclusive. */
export function findHoliday(departureDate: IsoDate, nights: number): Holiday | undefined {
  const tripDates = Array.from({ length: nights + 1 }, (_, dayIndex) =>
    addDays(departureDate, dayIndex),
  );
  return HOLIDAYS.find(({ monthAndDay }) => tripDates.some((date) => date.endsWith(monthAndDay)))
    ?.holiday;
}
