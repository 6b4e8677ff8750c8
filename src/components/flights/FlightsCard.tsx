import type { ReactNode } from 'react';

import { FlightLegRow } from './FlightLegRow';
import type { FlightLeg } from '../../../api/generated';
import { ListCard } from '../ui';

type Props = { flights: FlightLeg[] };

export function FlightsCard({ flights }: Props): ReactNode {
  return (
    <ListCard>
      {flights.map((leg) => (
        <FlightLegRow key={leg.direction} leg={leg} />
      ))}
    </ListCard>
  );
}
