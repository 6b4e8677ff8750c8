import type { Party } from '../party';

export const MAX_PARTY_SIZE = 9;
export const MAX_CHILD_AGE = 17;
const MAX_INFANT_AGE = 1;

/** A party being edited. The age of a child is null until it is chosen. */
export type PartyDraft = { adultCount: number; childAges: (number | null)[] };

export function resizeChildAges(draft: PartyDraft, childCount: number): PartyDraft {
  const childAges = Array.from(
    { length: childCount },
    (_, index) => draft.childAges[index] ?? null,
  );
  return { ...draft, childAges };
}

export function setChildAge(draft: PartyDraft, childIndex: number, age: number): PartyDraft {
  const childAges = draft.childAges.map((oldAge, index) => (index === childIndex ? age : oldAge));
  return { ...draft, childAges };
}

export function hasTooManyInfants({ adultCount, childAges }: PartyDraft): boolean {
  return childAges.filter((age) => age !== null && age <= MAX_INFANT_AGE).length > adultCount;
}

export function isValidParty(draft: PartyDraft): draft is Party {
  return !draft.childAges.includes(null) && !hasTooManyInfants(draft);
}
