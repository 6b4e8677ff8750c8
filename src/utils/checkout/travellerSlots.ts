import type { Traveller } from '../../../api/generated';
import type { IsoDate } from '../dates';
import type { Party } from '../party';
import { MAX_CHILD_AGE } from '../search/partyDraft';
import { computeAge } from '../travellers/birthDates';
import {
  createTravellerValues,
  EMPTY_TRAVELLER_VALUES,
  isSameTraveller,
  type TravellerValues,
} from '../travellers/travellers';

/** One traveller of the priced party. `childAge` is null for an adult. */
export type TravellerSlot = { childAge: number | null };

/** Exact ages match first. People often search with a child's current age, one year too low. */
const AGE_TOLERANCES = [0, 1];

export function createSlots({ adultCount, childAges }: Party): TravellerSlot[] {
  const adultAges = Array.from({ length: adultCount }, () => null);
  return [...adultAges, ...childAges].map((childAge) => ({ childAge }));
}

export function getTravellerSlot({ birthDate }: Traveller, returnDate: IsoDate): TravellerSlot {
  const age = computeAge(birthDate, returnDate);
  return { childAge: age > MAX_CHILD_AGE ? null : age };
}

/** Returns the position of the slot at `slotIndex` among the adults or the children, from 1. */
export function getSlotNumber(slots: TravellerSlot[], slotIndex: number): number {
  const isAdult = slots[slotIndex]?.childAge === null;
  return slots.slice(0, slotIndex + 1).filter((slot) => (slot.childAge === null) === isAdult)
    .length;
}

function isSlotMatch(first: TravellerSlot, second: TravellerSlot, ageTolerance: number): boolean {
  if (first.childAge === null || second.childAge === null) {
    return first.childAge === second.childAge;
  }
  return Math.abs(first.childAge - second.childAge) <= ageTolerance;
}

/** Returns the `savedTravellers` who are not among `travellers`. */
function listUnusedTravellers(
  savedTravellers: Traveller[],
  travellers: TravellerValues[],
): Traveller[] {
  return savedTravellers.filter(
    (saved) => !travellers.some((values) => isSameTraveller(values, createTravellerValues(saved))),
  );
}

/** Fills each empty entry of `travellers` with a saved traveller of its slot's age. */
export function prefillTravellers(
  travellers: TravellerValues[],
  slots: TravellerSlot[],
  savedTravellers: Traveller[],
  returnDate: IsoDate,
): TravellerValues[] {
  const result = [...travellers];
  for (const ageTolerance of AGE_TOLERANCES) {
    slots.forEach((slot, slotIndex) => {
      const isEmpty = !Object.values(result[slotIndex] ?? {}).some(Boolean);
      const match = listUnusedTravellers(savedTravellers, result).find((saved) =>
        isSlotMatch(slot, getTravellerSlot(saved, returnDate), ageTolerance),
      );
      if (isEmpty && match) {
        result[slotIndex] = createTravellerValues(match);
      }
    });
  }
  return result;
}

/** Moves `travellers` from `oldSlots` to `newSlots`: equal ages first, then the other children. */
export function reassignTravellers(
  travellers: TravellerValues[],
  oldSlots: TravellerSlot[],
  newSlots: TravellerSlot[],
): TravellerValues[] {
  const candidates = oldSlots.map((slot, slotIndex) => ({ slot, values: travellers[slotIndex] }));

  function extractMatch(newSlot: TravellerSlot, ageTolerance: number): TravellerValues | undefined {
    const matchIndex = candidates.findIndex(({ slot }) => isSlotMatch(slot, newSlot, ageTolerance));
    return matchIndex === -1 ? undefined : candidates.splice(matchIndex, 1)[0]?.values;
  }

  const exactMatches = newSlots.map((slot) => extractMatch(slot, 0));
  return newSlots.map(
    (slot, slotIndex) =>
      exactMatches[slotIndex] ?? extractMatch(slot, MAX_CHILD_AGE) ?? EMPTY_TRAVELLER_VALUES,
  );
}
