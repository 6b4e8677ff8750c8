import moment from 'moment';

import { addDays } from './dates';
import type { Party } from './party';
import type { HomePage } from '../../api/generated';

export type PricedHomePage = HomePage & {
  party: Party;
  /** An ISO instant, by the phone's clock. */
  fetchedAt: string;
};

/** Advances `page.today` by the days since the fetch, and drops the offers whose sales closed. */
export function advanceHomePage(page: PricedHomePage): PricedHomePage {
  const elapsedDayCount = moment().diff(moment(page.fetchedAt).startOf('day'), 'days');
  if (elapsedDayCount <= 0) {
    return page;
  }
  const today = addDays(page.today, elapsedDayCount);
  const sections = page.sections
    .map((section) => ({ ...section, items: section.items.filter(({ date }) => date > today) }))
    .filter(({ items }) => items.length > 0);
  return { ...page, today, sections };
}
