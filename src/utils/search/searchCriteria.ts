import type { AirportSummary, DestinationSummary, SearchCriteria } from '../../../api/generated';
import { DEFAULT_PARTY, type Party } from '../party';

export const EMPTY_FILTERS = {
  minPricePerPersonCents: null,
  maxPricePerPersonCents: null,
  boards: [],
  amenities: [],
  minRating: null,
  minStars: null,
  italianResort: null,
  area: [],
  isSeaside: null,
  tags: [],
  excludedDestinationIds: [],
} satisfies SearchCriteria;

export type FilterField = keyof typeof EMPTY_FILTERS;
export type Filters = Pick<SearchCriteria, FilterField>;

export function getParty({
  adultCount = DEFAULT_PARTY.adultCount,
  childAges = DEFAULT_PARTY.childAges,
}: SearchCriteria): Party {
  return { adultCount, childAges };
}

/** A region has no `destinationId`, and null stands for anywhere. */
export function getDestinationCriteria(
  destination: Pick<DestinationSummary, 'destinationId' | 'region'> | null,
): Pick<SearchCriteria, 'destinationId' | 'region'> {
  return destination?.destinationId
    ? { destinationId: destination.destinationId, region: null }
    : { destinationId: null, region: destination?.region ?? null };
}

export function getDestinationKey({ destinationId, region }: DestinationSummary): string {
  return `${region}/${destinationId ?? ''}`;
}

/** Returns the short names of `iataCodes`. One that `knownAirports` lacks stays a code. */
export function formatAirports(iataCodes: string[], knownAirports: AirportSummary[]): string {
  return iataCodes
    .map((code) => knownAirports.find(({ iata }) => iata === code)?.shortName ?? code)
    .join(', ');
}
