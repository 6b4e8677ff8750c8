import type { CriteriaSuggestion, Interpretation } from '../../../api/generated';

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
  return {
    ...interpretation,
    criteria,
    destination,
    excludedDestinations,
    airports,
    assumedFields,
  };
}
