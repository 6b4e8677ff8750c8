import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useQuote } from './useQuote';
import type { Quote, UnbookableReason } from '../../../api/generated';
import { confirmQuoteChange } from '../../store/bookingDraft';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { findQuoteChange, type QuoteChange } from '../../utils/checkout/quoteChanges';
import { findUnbookableReason } from '../../utils/offers/unbookableReasons';
import { invalidateDeparture } from '../property/useDeparture';

export type ChangePrompt = { change: QuoteChange; onConfirm: () => void; onClose: () => void };

export type QuoteReview = {
  quote: UseQueryResult<Quote>;
  unbookableReason: UnbookableReason | undefined;
  /** While true, the step must not continue. Refetching `quote` shows `changePrompt` again. */
  hasUnconfirmedChange: boolean;
  changePrompt: ChangePrompt | undefined;
};

/** Re-quotes `draft` and reports what stands between it and a booking. */
export function useQuoteReview(draft: BookingDraft): QuoteReview {
  const quote = useQuote(draft);
  const [dismissedQuoteTime, setDismissedQuoteTime] = useState<number>();
  // A cached quote can be older than the total that the traveller has confirmed.
  const isCurrent = quote.isEnabled && quote.isSuccess && quote.fetchStatus === 'idle';
  const change = isCurrent ? findQuoteChange(draft, quote.data) : undefined;
  const unbookableReason = findUnbookableReason(quote.error);
  const isDepartureOutdated = Boolean(change?.totalCents ?? unbookableReason);
  const departureId = draft.departure.id;

  useEffect(() => {
    if (isDepartureOutdated) {
      void invalidateDeparture(departureId);
    }
  }, [isDepartureOutdated, departureId]);

  const changePrompt = change && {
    change,
    onConfirm: () => confirmQuoteChange(change),
    onClose: () => setDismissedQuoteTime(quote.dataUpdatedAt),
  };
  return {
    quote,
    unbookableReason,
    hasUnconfirmedChange: change !== undefined,
    changePrompt: dismissedQuoteTime === quote.dataUpdatedAt ? undefined : changePrompt,
  };
}
