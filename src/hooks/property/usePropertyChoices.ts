import { useCallback, useEffect, useState } from 'react';

import type { Offer } from '../../../api/generated';
import type { RootStackParamList } from '../../navigation/routes';
import { useLastParty } from '../../store/search';
import type { Trip } from '../../utils/offers/departureOffers';
import type { PreferredSelection } from '../../utils/offers/selection';
import type { Party } from '../../utils/party';

/** iOS can fail to present a sheet while its screen is still sliding in. */
const SCREEN_TRANSITION_MS = 500;

export type PropertyParams = RootStackParamList['Property'];

export type PropertyChoices = {
  departureId: number;
  party: Party;
  preferredSelection: PreferredSelection;
  /** The tapped card's offer, until the departure or the party changes. */
  cardOffer: Offer | undefined;
  /** Shown while the departure is loading or has failed to load. */
  fallbackTrip: Trip | undefined;
  activeSheet: 'dates' | 'party' | null;
};

/** The traveller's choices. They start again when a link or another screen passes new `params`. */
export function usePropertyChoices(
  params: PropertyParams,
): [PropertyChoices, (changes: Partial<PropertyChoices>) => void] {
  const lastParty = useLastParty();
  const [state, setState] = useState(() => ({ params, choices: createChoices(params, lastParty) }));
  if (state.params !== params) {
    setState({ params, choices: createChoices(params, lastParty) });
  }

  const updateChoices = useCallback((changes: Partial<PropertyChoices>) => {
    setState((current) => ({ ...current, choices: { ...current.choices, ...changes } }));
  }, []);

  useEffect(() => {
    if (params.shouldOpenDates) {
      const timer = setTimeout(() => updateChoices({ activeSheet: 'dates' }), SCREEN_TRANSITION_MS);
      return () => clearTimeout(timer);
    }
  }, [params, updateChoices]);

  return [state.choices, updateChoices];
}

function createChoices(params: PropertyParams, lastParty: Party): PropertyChoices {
  const { departureId, party = lastParty, roomCode, board, extraIds = [], offer } = params;
  return {
    departureId,
    party,
    preferredSelection: { roomCode, board, extraIds },
    cardOffer: offer,
    fallbackTrip: offer,
    activeSheet: null,
  };
}
