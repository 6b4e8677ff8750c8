import moment from 'moment';

import type { HomePage, HomeSection } from '../../../api/generated';
import { addDays } from '../dates';
import type { Party } from '../party';

/** The number of a section's cards that are visible without scrolling it. */
const LEADING_OFFER_COUNT = 2;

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

/** Moves a property to the end of a section when it already leads an earlier section. */
export function demoteRepeatedProperties(sections: HomeSection[]): HomeSection[] {
  const leadingPropertyIds = new Set<string>();
  return sections.map((section) => {
    const items = [
      ...section.items.filter(({ property }) => !leadingPropertyIds.has(property.id)),
      ...section.items.filter(({ property }) => leadingPropertyIds.has(property.id)),
    ];
    for (const { property } of items.slice(0, LEADING_OFFER_COUNT)) {
      leadingPropertyIds.add(property.id);
    }
    return { ...section, items };
  });
}
