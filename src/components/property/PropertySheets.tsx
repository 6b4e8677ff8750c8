import type { ReactNode } from 'react';

import { DepartureSheet } from './DepartureSheet';
import type { PropertyScreenState } from '../../hooks/property/usePropertyScreen';
import type { Trip } from '../../utils/offers/departureOffers';
import { PartySheet } from '../search/PartySheet';

type Props = { state: PropertyScreenState; trip: Trip };

export function PropertySheets({ state, trip }: Props): ReactNode {
  const { party, activeSheet, setActiveSheet } = state;

  return (
    <>
      <DepartureSheet
        trip={trip}
        party={party}
        preferredSelection={state.preferredSelection}
        isOpen={activeSheet === 'dates'}
        onApply={state.changeTrip}
        onClose={() => setActiveSheet(null)}
      />
      <PartySheet
        party={party}
        isOpen={activeSheet === 'party'}
        onApply={state.changeParty}
        onClose={() => setActiveSheet(null)}
      />
    </>
  );
}
