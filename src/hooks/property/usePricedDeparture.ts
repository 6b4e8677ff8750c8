import type { UseQueryResult } from '@tanstack/react-query';

import { useDeparture } from './useDeparture';
import type { DepartureDetail } from '../../../api/generated';
import {
  resolveSelection,
  type PreferredSelection,
  type PricedSelection,
} from '../../utils/offers/selection';
import type { Party } from '../../utils/party';

export type PricedDeparture = {
  departureQuery: UseQueryResult<DepartureDetail>;
  departure: DepartureDetail | undefined;
  pricedSelection: PricedSelection | undefined;
};

export function usePricedDeparture(
  departureId: number,
  party: Party,
  preferredSelection: PreferredSelection,
): PricedDeparture {
  const departureQuery = useDeparture(departureId, party);
  const departure = departureQuery.data;
  const pricedSelection = departure && resolveSelection(departure, preferredSelection);
  return { departureQuery, departure, pricedSelection };
}
