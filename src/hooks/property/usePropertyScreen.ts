import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePricedDeparture, type PricedDeparture } from './usePricedDeparture';
import { useProperty } from './useProperty';
import {
  usePropertyChoices,
  type PropertyChoices,
  type PropertyParams,
} from './usePropertyChoices';
import type { Offer, PropertyDetail } from '../../../api/generated';
import {
  buildOffer,
  findPriceChange,
  getTrip,
  isOfferOutdated,
  type PriceChange,
  type Trip,
} from '../../utils/offers/departureOffers';
import type { Selection } from '../../utils/offers/selectionPrice';
import type { Party } from '../../utils/party';
import { invalidateHomePage } from '../home/useHomePage';
import { invalidateOffers } from '../search/useOffers';
import { invalidatePriceCalendars } from '../search/usePriceCalendar';

export type PropertyScreenState = PricedDeparture &
  Pick<PropertyChoices, 'party' | 'preferredSelection' | 'activeSheet'> & {
    propertyQuery: UseQueryResult<PropertyDetail>;
    trip: Trip | undefined;
    /** The selected room and board for `party`, without extras. */
    offer: Offer | undefined;
    /** The difference from the total on the tapped card. */
    priceChange: PriceChange | undefined;
    changeSelection: (changes: Partial<Selection>) => void;
    changeTrip: (trip: Trip) => void;
    changeParty: (party: Party) => void;
    setActiveSheet: (sheet: PropertyChoices['activeSheet']) => void;
    refetchQueries: () => Promise<{ error: unknown }>;
  };

export function usePropertyScreen(params: PropertyParams): PropertyScreenState {
  const [choices, updateChoices] = usePropertyChoices(params);
  const { departureId, party, cardOffer, activeSheet } = choices;
  const pricedDeparture = usePricedDeparture(departureId, party, choices.preferredSelection);
  const { departureQuery, departure, pricedSelection } = pricedDeparture;
  const trip = departure ? getTrip(departure) : choices.fallbackTrip;
  const offer = departure ? pricedSelection && buildOffer(departure, pricedSelection) : cardOffer;
  const propertyQuery = useProperty(trip?.property.id);
  // Only a response that is newer than the card can contradict it.
  const isCardOutdated =
    departureQuery.isFetchedAfterMount &&
    !!cardOffer &&
    !!departure &&
    isOfferOutdated(cardOffer, departure);
  useOfferListRefresh(isCardOutdated);

  // A default that is on screen counts as a preference, so that a later replacement is reported.
  const { roomCode = offer?.roomCode, board = offer?.board, extraIds } = choices.preferredSelection;
  const preferredSelection = { roomCode, board, extraIds };

  function changePricingInput(changes: Partial<PropertyChoices>): void {
    updateChoices({ preferredSelection, cardOffer: undefined, ...changes });
  }

  async function refetchQueries(): Promise<{ error: unknown }> {
    const results = await Promise.all([departureQuery.refetch(), propertyQuery.refetch()]);
    return { error: results.find(({ error }) => error)?.error };
  }

  return {
    ...pricedDeparture,
    party,
    preferredSelection,
    activeSheet,
    propertyQuery,
    trip,
    offer,
    priceChange: isCardOutdated && offer ? findPriceChange(cardOffer, offer) : undefined,
    changeSelection: (changes) =>
      updateChoices({ preferredSelection: { ...preferredSelection, ...changes } }),
    changeTrip: (newTrip) =>
      changePricingInput({ departureId: newTrip.departureId, fallbackTrip: newTrip }),
    changeParty: (newParty) => changePricingInput({ party: newParty, fallbackTrip: trip }),
    setActiveSheet: (sheet) => updateChoices({ activeSheet: sheet }),
    refetchQueries,
  };
}

/** Reloads the lists that may hold an outdated card, so that Back shows the same total. */
function useOfferListRefresh(isCardOutdated: boolean): void {
  useEffect(() => {
    if (isCardOutdated) {
      void invalidateOffers();
      void invalidatePriceCalendars();
      void invalidateHomePage();
    }
  }, [isCardOutdated]);
}
