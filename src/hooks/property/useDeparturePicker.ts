import type { UseQueryResult } from '@tanstack/react-query';

import { usePropertyOffers } from './useProperty';
import type { Offer, OfferList, PriceCalendar } from '../../../api/generated';
import type { IsoDate } from '../../utils/dates';
import type { Trip } from '../../utils/offers/departureOffers';
import type { Party } from '../../utils/party';
import { useSheetDraft } from '../common/useSheetDraft';
import { usePriceCalendar } from '../search/usePriceCalendar';

type Draft = {
  date: IsoDate;
  departureId: number;
  isSameAirportOnly: boolean;
  isSameNightsOnly: boolean;
};

export type DeparturePicker = {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  calendarQuery: UseQueryResult<PriceCalendar>;
  /** Null while the draft's date has no bookable departure. */
  selectedDate: IsoDate | null;
  offersQuery: UseQueryResult<OfferList>;
  offers: Offer[] | undefined;
  selectedOffer: Offer | undefined;
};

/** The choice of another departure of the same property. Each opening starts from `trip`. */
export function useDeparturePicker(trip: Trip, party: Party, isOpen: boolean): DeparturePicker {
  const { date, departureId, airportIata, nights, property } = trip;
  const [draft, setDraft] = useSheetDraft<Draft>(
    { date, departureId, isSameAirportOnly: true, isSameNightsOnly: true },
    isOpen,
  );
  const criteria = {
    ...party,
    destinationId: property.id,
    airports: draft.isSameAirportOnly ? [airportIata] : [],
    nights: draft.isSameNightsOnly ? [nights] : [],
  };
  const calendarQuery = usePriceCalendar(criteria, isOpen);
  const isDateBookable = calendarQuery.data?.items.some((item) => item.date === draft.date);
  const selectedDate = isDateBookable ? draft.date : null;

  const offersQuery = usePropertyOffers(property.id, selectedDate, party, isOpen);
  const offers = offersQuery.data?.items
    .filter((offer) => !draft.isSameAirportOnly || offer.airportIata === airportIata)
    .filter((offer) => !draft.isSameNightsOnly || offer.nights === nights);
  const draftOffer = offers?.find((offer) => offer.departureId === draft.departureId);

  return {
    draft,
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    calendarQuery,
    selectedDate,
    offersQuery,
    offers,
    // The first offer is the cheapest, whose price the calendar shows.
    selectedOffer: draftOffer ?? offers?.[0],
  };
}
