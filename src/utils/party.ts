/** The travellers of one room. Ages are those on the return date. */
export type Party = { adultCount: number; childAges: number[] };

export const DEFAULT_PARTY: Party = { adultCount: 2, childAges: [] };

export function isSameParty(first: Party, second: Party): boolean {
  return (
    first.adultCount === second.adultCount && first.childAges.join() === second.childAges.join()
  );
}
