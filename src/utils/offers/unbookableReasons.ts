import { getErrorCode } from '../../../api/errors';
import type { UnbookableReason } from '../../../api/generated';

const UNBOOKABLE_REASONS: UnbookableReason[] = [
  'flight_sold_out',
  'hotel_sold_out',
  'party_too_large',
  'sales_closed',
  'withdrawn',
  'option_unavailable',
];

export function findUnbookableReason(error: unknown): UnbookableReason | undefined {
  return UNBOOKABLE_REASONS.find((reason) => reason === getErrorCode(error));
}

/** False when another room, board or party may still be booked on the same departure. */
export function requiresOtherDates(reason: UnbookableReason | null | undefined): boolean {
  return Boolean(reason) && reason !== 'option_unavailable' && reason !== 'party_too_large';
}
