import { useIsFocused } from '@react-navigation/native';
import { useQuery, type Query, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { createQuote, type Quote, type QuoteRequest } from '../../../api/generated';
import { queryClient } from '../../store/queryCache';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { buildSelectionFields } from '../../utils/checkout/bookingRequest';
import { findQuoteChange } from '../../utils/checkout/quoteChanges';
import type { IsoDate } from '../../utils/dates';
import type { Party } from '../../utils/party';

const QUOTE_QUERY_KEY = 'quote';

function buildQuoteRequest(draft: BookingDraft, { adultCount, childAges }: Party): QuoteRequest {
  return { ...buildSelectionFields(draft), adultCount, childAges };
}

/** Quotes `draft` each time that the screen gets the focus. */
export function useQuote(draft: BookingDraft): UseQueryResult<Quote> {
  const body = buildQuoteRequest(draft, draft.party);

  // A refetch would close and reopen the sheet that asks to confirm a change.
  function hasNoChange({ state }: Query<Quote>): boolean {
    return !state.data || state.status === 'error' || !findQuoteChange(draft, state.data);
  }

  return useQuery<Quote>({
    queryKey: [QUOTE_QUERY_KEY, body],
    queryFn: ({ signal }) => getResponseData(createQuote({ body, signal })),
    // A booked draft may have taken the last room, and would then be quoted as sold out.
    enabled: useIsFocused() && !draft.isBooked,
    staleTime: 0,
    refetchOnWindowFocus: hasNoChange,
    refetchOnReconnect: hasNoChange,
  });
}

/** Quotes `draft` for `birthDates`, and caches the quote for the party that they make. */
export async function quoteBirthDates(draft: BookingDraft, birthDates: IsoDate[]): Promise<Quote> {
  const body = { ...buildSelectionFields(draft), birthDates };
  const quote = await getResponseData(createQuote({ body }));
  queryClient.setQueryData([QUOTE_QUERY_KEY, buildQuoteRequest(draft, quote)], quote);
  return quote;
}
