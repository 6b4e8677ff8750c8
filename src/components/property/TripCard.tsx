import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStayLabel } from '../../hooks/property/useStayLabel';
import { useFormatters } from '../../i18n/useFormatters';
import type { Trip } from '../../utils/offers/departureOffers';
import type { Party } from '../../utils/party';
import { ListCard, ListRow } from '../ui';

type Props = { trip: Trip; party: Party; onOpenDates: () => void; onOpenParty: () => void };

export function TripCard({ trip, party, onOpenDates, onOpenParty }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const stayLabel = useStayLabel(trip);

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        label={t('property.departureFrom', { airport: trip.airportShortName })}
        title={stayLabel}
        onPress={onOpenDates}
      />
      <ListRow
        icon="people-outline"
        label={t('property.travellers')}
        title={formatParty(party)}
        onPress={onOpenParty}
      />
    </ListCard>
  );
}
