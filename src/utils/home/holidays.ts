import moment from 'moment';

import { addDays, type IsoDate } from '../dates';

/** The Italian public holidays with a fixed date, as MM-DD. */
const HOLIDAYS = [
  { name: 'christmas', monthAndDay: '12-25' },
  { name: 'newYear', monthAndDay: '01-01' },
  { name: 'epiphany', monthAndDay: '01-06' },
  { name: 'liberationDay', monthAndDay: '04-25' },
  { name: 'labourDay', monthAndDay: '05-01' },
  { name: 'republicDay', monthAndDay: '06-02' },
  { name: 'assumption', monthAndDay: '08-15' },
  { name: 'allSaints', monthAndDay: '11-01' },
  { name: 'immaculateConception', monthAndDay: '12-08' },
] as const;

export type Holiday = (typeof HOLIDAYS)[number]['name'];

/** Returns the first fixed-date holiday from `departureDate` to the return date, inclusive. */
export function findHoliday(
  departureDate: IsoDate,
  nights: number,
): { name: Holiday; year: number } | undefined {
  for (let dayIndex = 0; dayIndex <= nights; dayIndex++) {
    const date = addDays(departureDate, dayIndex);
    const holiday = HOLIDAYS.find(({ monthAndDay }) => date.endsWith(monthAndDay));
    if (holiday) {
      return { name: holiday.name, year: moment(date).year() };
    }
  }
  return undefined;
}
