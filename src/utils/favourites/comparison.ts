import { isBookableEntry, type PricedEntry } from './favouriteEntries';
import type {
  Amenity,
  Board,
  FlightDirection,
  FlightLeg,
  PricedFavourite,
} from '../../../api/generated';
import { isSameParty } from '../party';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

const PRICE_CRITERIA = ['total', 'pricePerPerson', 'deposit'] as const;
export const CRITERIA = [
  ...PRICE_CRITERIA,
  'dates',
  'airport',
  'out',
  'back',
  'board',
  'room',
  'stars',
  'rating',
  'beach',
  'amenities',
] as const;
export type Criterion = (typeof CRITERIA)[number];

/** The best airport and room depend on the traveller. */
type RankedCriterion = Exclude<Criterion, 'airport' | 'room'>;

const BOARD_SCORES: Record<Board, number> = { RO: 0, BB: 1, HB: 2, FB: 3, AI: 4 };
/** Longer than any flight, so that the duration only decides between equal stop counts. */
const STOP_PENALTY_MINUTES = 10_000;

export function findFlight(
  offer: PricedFavourite,
  direction: FlightDirection,
): FlightLeg | undefined {
  return offer.flights.find((leg) => leg.direction === direction);
}

function scorePrice(cents: number | null): number {
  return cents === null ? -Infinity : -cents;
}

function scoreFlight(leg: FlightLeg | undefined): number {
  return leg ? -(leg.stops * STOP_PENALTY_MINUTES + leg.durationMinutes) : -Infinity;
}

/** A higher score is better. */
const SCORE_GETTERS: Record<RankedCriterion, (offer: PricedFavourite) => number> = {
  total: ({ totalCents }) => scorePrice(totalCents),
  pricePerPerson: ({ pricePerPersonCents }) => scorePrice(pricePerPersonCents),
  deposit: ({ depositCents }) => scorePrice(depositCents),
  dates: ({ nights }) => nights,
  out: (offer) => scoreFlight(findFlight(offer, 'out')),
  back: (offer) => scoreFlight(findFlight(offer, 'back')),
  board: ({ board }) => BOARD_SCORES[board],
  stars: ({ property }) => property.stars,
  rating: ({ property }) => (property.reviewCount > 0 ? property.rating : -Infinity),
  beach: ({ amenities }) => Number(amenities.includes('private_beach')),
  amenities: ({ amenities }) => amenities.length,
};

export function isRankedCriterion(criterion: Criterion): criterion is RankedCriterion {
  return criterion in SCORE_GETTERS;
}

export function hasDifferentParties(entries: PricedEntry[]): boolean {
  return entries.some((first) =>
    entries.some((second) => !isSameParty(first.favourite, second.favourite)),
  );
}

/**
 * Returns the bookable entries with the best value of `criterion`. Returns none when all are
 * equal, and for a price when the parties differ.
 */
export function findBestEntries(entries: PricedEntry[], criterion: Criterion): PricedEntry[] {
  const isPrice = PRICE_CRITERIA.some((priceCriterion) => priceCriterion === criterion);
  if (!isRankedCriterion(criterion) || (isPrice && hasDifferentParties(entries))) {
    return [];
  }
  const getScore = SCORE_GETTERS[criterion];
  const candidates = entries.filter(isBookableEntry);
  const bestScore = Math.max(...candidates.map(({ offer }) => getScore(offer)));
  const bestEntries = candidates.filter(({ offer }) => getScore(offer) === bestScore);
  return bestEntries.length < candidates.length ? bestEntries : [];
}

export function listSharedAmenities(entries: PricedEntry[]): Amenity[] {
  return (entries[0]?.offer.amenities ?? []).filter((amenity) =>
    entries.every(({ offer }) => offer.amenities.includes(amenity)),
  );
}
