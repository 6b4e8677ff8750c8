import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTripDates } from '../../hooks/property/useTripDates';
import { useFormatters } from '../../i18n/useFormatters';
import type { Trip } from '../../utils/departureOffers';
import type { Party } from '../../utils/party';
import { ListCard, ListRow } from '../ui';

type Props = { trip: Trip; party: Party; onOpenDates: () => void; onOpenParty: () => void };

export function TripCard({ trip, party, onOpenDates, onOpenParty }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const tripDates = useTripDates(trip);

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        label={t('property.departureFrom', { airport: trip.airportShortName })}
        title={tripDates}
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
