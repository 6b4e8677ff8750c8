import moment from 'moment';

import type { IsoDate } from '../dates';

/** Without its year, a date this far ahead reads as one that has just passed. */
const MIN_DISTANT_MONTH_COUNT = 11;

/** Adds the year of `date` to `formattedDate` when the day and month alone would mislead. */
export function appendDistantYear(formattedDate: string, date: IsoDate): string {
  const isDistant = moment(date).diff(moment(), 'months') >= MIN_DISTANT_MONTH_COUNT;
  return isDistant ? `${formattedDate} ${moment(date).year()}` : formattedDate;
}
