import type { PropertySummary } from '../../../api/generated';

const MAX_SCARCE_ROOM_COUNT = 3;

/** Highest first. */
const RATING_LEVELS = [
  { level: 'excellent', minRating: 9 },
  { level: 'veryGood', minRating: 8 },
  { level: 'good', minRating: 7 },
  { level: 'fair', minRating: 6 },
] as const;

export type RatingLevel = (typeof RATING_LEVELS)[number]['level'];

/** Returns undefined when `rating` (0 to 10) is below the lowest level. */
export function findRatingLevel(rating: number): RatingLevel | undefined {
  return RATING_LEVELS.find(({ minRating }) => rating >= minRating)?.level;
}

export function isRoomCountScarce(availableRoomCount: number): boolean {
  return availableRoomCount > 0 && availableRoomCount <= MAX_SCARCE_ROOM_COUNT;
}

/** Returns the two most specific distinct names: "Abu Dabbab, Marsa Alam". */
export function formatLocation({
  area,
  localityName,
  countryName,
}: Pick<PropertySummary, 'area' | 'localityName' | 'countryName'>): string {
  return [...new Set([area, localityName, countryName])].slice(0, 2).join(', ');
}
