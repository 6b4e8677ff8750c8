import { getDestinationCriteria } from './searchCriteria';
import type {
  CriteriaSuggestion,
  DestinationSummary,
  Interpretation,
  SearchCriteria,
} from '../../api/generated';

/** Applies `changes`. A field that the user has set is no longer assumed. */
export function changeCriteria(
  interpretation: Interpretation,
  changes: SearchCriteria,
): Interpretation {
  const criteria = { ...interpretation.criteria, ...changes };
  return {
    ...interpretation,
    criteria,
    destination: criteria.destinationId || criteria.region ? interpretation.destination : null,
    assumedFields: interpretation.assumedFields.filter((field) => !(field in changes)),
  };
}

/** Also removes the exclusions, which could contradict `destination`. */
export function changeDestination(
  interpretation: Interpretation,
  destination: DestinationSummary | null,
): Interpretation {
  const changes = { ...getDestinationCriteria(destination), area: [], excludedDestinationIds: [] };
  return { ...changeCriteria(interpretation, changes), destination };
}

export function applySuggestion(
  interpretation: Interpretation,
  { criteria, destination, excludedDestinations, airports, changedFields }: CriteriaSuggestion,
): Interpretation {
  const changedNames = changedFields.flatMap((field) =>
    field === 'destination' ? ['destinationId', 'region'] : [field],
  );
  const assumedFields = interpretation.assumedFields.filter(
    (field) => !changedNames.includes(field),
  );
  return { criteria, destination, excludedDestinations, airports, assumedFields };
}
