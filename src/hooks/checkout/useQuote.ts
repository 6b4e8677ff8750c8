import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { createQuote, type Quote, type QuoteRequest } from '../../../api/generated';
import { queryClient } from '../../store/queryCache';
import { buildSelectionFields, type BookingDraft } from '../../utils/bookingDraft';
import type { IsoDate } from '../../utils/dates';
import type { Party } from '../../utils/party';

const QUOTE_QUERY_KEY = 'quote';

function buildQuoteRequest(draft: BookingDraft, { adultCount, childAges }: Party): QuoteRequest {
  return { ...buildSelectionFields(draft), adultCount, childAges };
}

/** Quotes `draft` each time that the screen gets the focus. */
export function useQuote(draft: BookingDraft): UseQueryResult<Quote> {
  const body = buildQuoteRequest(draft, draft.party);
  return useQuery({
    queryKey: [QUOTE_QUERY_KEY, body],
    queryFn: ({ signal }) => getResponseData(createQuote({ body, signal })),
    // A booked draft may have taken the last room, and would then be quoted as sold out.
    enabled: useIsFocused() && !draft.isBooked,
    staleTime: 0,
  });
}

/** Quotes `draft` for `birthDates`, and caches the quote for the party that they make. */
export async function quoteBirthDates(draft: BookingDraft, birthDates: IsoDate[]): Promise<Quote> {
  const body = { ...buildSelectionFields(draft), birthDates };
  const quote = await getResponseData(createQuote({ body }));
  queryClient.setQueryData([QUOTE_QUERY_KEY, buildQuoteRequest(draft, quote)], quote);
  return quote;
}
