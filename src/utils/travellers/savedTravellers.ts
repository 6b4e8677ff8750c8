import { createTravellerValues, isSameTraveller } from './travellers';
import type { Traveller } from '../../../api/generated';

export const MAX_SAVED_TRAVELLER_COUNT = 20;

/** Returns the index of `traveller` by name and birth date, or -1. A booking reorders the list. */
export function findTravellerIndex(travellers: Traveller[], traveller?: Traveller): number {
  const values = traveller && createTravellerValues(traveller);
  return travellers.findIndex(
    (other) => values && isSameTraveller(values, createTravellerValues(other)),
  );
}

export function removeTraveller(travellers: Traveller[], traveller?: Traveller): Traveller[] {
  const removedIndex = findTravellerIndex(travellers, traveller);
  return travellers.filter((_, travellerIndex) => travellerIndex !== removedIndex);
}

/** Replaces `oldTraveller`, by default the same person, with `newTraveller`, or appends it. */
export function upsertTraveller(
  travellers: Traveller[],
  oldTraveller: Traveller | undefined,
  newTraveller: Traveller,
): Traveller[] {
  const oldIndex = findTravellerIndex(travellers, oldTraveller ?? newTraveller);
  return oldIndex === -1
    ? [...travellers, newTraveller]
    : travellers.map((other, otherIndex) => (otherIndex === oldIndex ? newTraveller : other));
}
