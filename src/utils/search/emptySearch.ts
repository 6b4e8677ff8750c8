import { findNearestDates } from './datePrices';
import {
  createFlexibleWindow,
  getCenterDate,
  getDateWindow,
  isInWindow,
  OPEN_DATES,
  type DateWindow,
} from './dateWindows';
import { EMPTY_FILTERS, getDestinationCriteria } from './searchCriteria';
import type { DatePrice, EmptyReason, PriceCalendar, SearchCriteria } from '../../../api/generated';

const NEAREST_DATE_COUNT = 3;

/** The change of the criteria that removes the cause of an empty search. */
export type Relaxation = {
  name: 'threeDays' | 'sevenDays' | 'openDates' | 'airports' | 'nights' | 'filters' | 'anywhere';
  changes: SearchCriteria;
};

export type EmptySearch = {
  reason: EmptyReason;
  nearestDates: DatePrice[];
  /** Null when the party is the cause, since only the traveller can split it. */
  relaxation: Relaxation | null;
};

const RELAXATIONS_BY_REASON = {
  no_departures: { name: 'anywhere', changes: getDestinationCriteria(null) },
  party: null,
  airports: { name: 'airports', changes: { airports: [] } },
  nights: { name: 'nights', changes: { nights: [] } },
  filters: { name: 'filters', changes: EMPTY_FILTERS },
  dates: { name: 'openDates', changes: OPEN_DATES },
} satisfies Record<EmptyReason, Relaxation | null>;

/** Returns null when `criteria` match a departure. `calendar` is theirs, for every date. */
export function diagnoseEmptySearch(
  criteria: SearchCriteria,
  { items, emptyReason }: PriceCalendar,
): EmptySearch | null {
  if (emptyReason) {
    return {
      reason: emptyReason,
      nearestDates: [],
      relaxation: RELAXATIONS_BY_REASON[emptyReason],
    };
  }
  const dateWindow = getDateWindow(criteria);
  if (!dateWindow || hasDeparture(items, dateWindow)) {
    return null;
  }
  const centerDate = getCenterDate(dateWindow);
  const widerWindows = [
    { name: 'threeDays', changes: createFlexibleWindow(centerDate, 3) },
    { name: 'sevenDays', changes: createFlexibleWindow(centerDate, 7) },
  ] as const;
  return {
    reason: 'dates',
    nearestDates: findNearestDates(items, centerDate, NEAREST_DATE_COUNT),
    relaxation:
      widerWindows.find(({ changes }) => hasDeparture(items, changes)) ??
      RELAXATIONS_BY_REASON.dates,
  };
}

function hasDeparture(items: DatePrice[], dateWindow: DateWindow): boolean {
  return items.some(({ date }) => isInWindow(date, dateWindow));
}
