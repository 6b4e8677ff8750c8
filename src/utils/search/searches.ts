import type { IsoDate } from '../dates';
import { OPEN_DATES } from './dateWindows';
import { getDestinationCriteria } from './searchCriteria';
import type { AssumedField, DestinationSummary, SearchCriteria } from '../../../api/generated';

export type Search = {
  criteria: SearchCriteria;
  /** What the `destinationId` or `region` of `criteria` refers to. */
  destination: DestinationSummary | null;
  /** The fields whose value the assistant assumed and the traveller has not yet changed. */
  assumedFields: AssumedField[];
};

export function createSearch(
  criteria: SearchCriteria,
  destination: DestinationSummary | null = null,
  assumedFields: AssumedField[] = [],
): Search {
  return { criteria, destination, assumedFields };
}

export function changeCriteria<Value extends Search>(
  search: Value,
  changes: SearchCriteria,
): Value {
  const criteria = { ...search.criteria, ...changes };
  return {
    ...search,
    criteria,
    destination: criteria.destinationId || criteria.region ? search.destination : null,
    assumedFields: search.assumedFields.filter((field) => !(field in changes)),
  };
}

/** Also removes the areas and the exclusions, which are parts of the previous destination. */
export function changeDestination<Value extends Search>(
  search: Value,
  destination: DestinationSummary | null,
): Value {
  const changes = { ...getDestinationCriteria(destination), area: [], excludedDestinationIds: [] };
  return { ...changeCriteria(search, changes), destination };
}

/** Opens the dates of `search` when sales have closed for all of them. */
export function removePastDates<Value extends Search>(search: Value, today: IsoDate): Value {
  const { dateTo } = search.criteria;
  return dateTo && dateTo <= today ? changeCriteria(search, OPEN_DATES) : search;
}
