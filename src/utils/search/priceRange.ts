import type { Language } from '../language';
import { formatNumber } from '../numbers';
import type { Filters } from './searchCriteria';

const CURRENCY_AND_SPACE_PATTERN = /€|euros?|eur|\s/gi;
// A separator before three digits groups thousands; before fewer, it starts the cents.
const AMOUNT_PATTERN = /^(\d{1,3}[.,'’]\d{3}|\d{1,6})(?:[.,](\d{0,2}))?$/;

export type PriceRange = Pick<Filters, 'minPricePerPersonCents' | 'maxPricePerPersonCents'>;
export type PriceRangeText = { min: string; max: string };
export type PriceRangeErrors = { min?: 'invalidAmount'; max?: 'invalidAmount' | 'belowMinimum' };

/** Returns the cents of a typed euro amount: null if `text` is empty, undefined if it is invalid. */
export function parsePriceCents(text: string): number | null | undefined {
  const amount = text.replace(CURRENCY_AND_SPACE_PATTERN, '');
  if (amount === '') {
    return null;
  }
  const [, euros, cents = ''] = AMOUNT_PATTERN.exec(amount) ?? [];
  return euros ? Number(euros.replace(/\D/, '') + cents.padEnd(2, '0')) : undefined;
}

/** `range` is null when there is an error. */
export function parsePriceRange(text: PriceRangeText): {
  range: PriceRange | null;
  errors: PriceRangeErrors;
} {
  const minCents = parsePriceCents(text.min);
  const maxCents = parsePriceCents(text.max);
  if (minCents === undefined) {
    return { range: null, errors: { min: 'invalidAmount' } };
  }
  if (maxCents === undefined) {
    return { range: null, errors: { max: 'invalidAmount' } };
  }
  if (minCents !== null && maxCents !== null && maxCents < minCents) {
    return { range: null, errors: { max: 'belowMinimum' } };
  }
  const range = { minPricePerPersonCents: minCents, maxPricePerPersonCents: maxCents };
  return { range, errors: {} };
}

export function formatPriceInput(cents: number | null | undefined, language: Language): string {
  return typeof cents === 'number' ? formatNumber(cents / 100, cents % 100 ? 2 : 0, language) : '';
}
