import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import {
  getDestination,
  getRegion,
  type DestinationPage,
  type DestinationSummary,
} from '../../../api/generated';

type DestinationReference = Pick<DestinationSummary, 'destinationId' | 'region'>;

function fetchDestinationPage(
  { destinationId, region }: DestinationReference,
  signal: AbortSignal,
): Promise<DestinationPage> {
  return getResponseData(
    destinationId
      ? getDestination({ path: { destinationId }, signal })
      : getRegion({ path: { region }, signal }),
  );
}

export function useDestinationPage(
  reference: DestinationReference | null,
): UseQueryResult<DestinationPage> {
  return useQuery({
    queryKey: ['destinationPage', reference?.region, reference?.destinationId],
    queryFn: reference ? ({ signal }) => fetchDestinationPage(reference, signal) : skipToken,
  });
}

/** A stored `destination` has the names of the language in which it was chosen. */
export function useTranslatedDestination(
  destination: DestinationSummary | null,
): DestinationSummary | null {
  return useDestinationPage(destination).data ?? destination;
}
