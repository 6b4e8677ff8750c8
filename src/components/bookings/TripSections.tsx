import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail, Traveller } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/lists';
import type { Party } from '../../utils/party';
import { formatFullName } from '../../utils/travellers/travellers';
import { FlightsCard } from '../flights';
import { PriceLines } from '../price';
import { Card, ListCard, ListRow, Section, type Action } from '../ui';

type Itinerary = Pick<BookingDetail, 'property' | 'nights' | 'flights' | 'roomName' | 'board'>;
type Travellers = Party & {
  travellers: (Traveller & { isChild: boolean })[];
  contactPhone: string | null;
};
type Price = Pick<BookingDetail, 'priceLines' | 'totalCents'>;

/** `booking` holds only what its section shows, so that checkout can pass a draft's fields. */
type Props<Fields> = { booking: Fields };
type EditableProps<Fields> = Props<Fields> & { action?: Action };

export function ItinerarySection({ booking }: Props<Itinerary>): ReactNode {
  const { t } = useTranslation();
  const { property } = booking;
  const nights = t('common.nightCount', { count: booking.nights });
  return (
    <Section
      title={t('bookings.itinerary')}
      subtitle={joinDetails(`${property.localityName}, ${property.countryName}`, nights)}
    >
      <FlightsCard flights={booking.flights} />
      <ListCard>
        <ListRow icon="location-outline" title={property.name} subtitle={property.address} />
        <ListRow icon="bed-outline" label={t('bookings.room')} title={booking.roomName} />
        <ListRow
          icon="restaurant-outline"
          label={t('bookings.board')}
          title={t(`catalogue.boards.${booking.board}`)}
        />
        <ListRow
          icon="bus-outline"
          label={t('bookings.transfers')}
          title={t('bookings.transfersIncluded')}
        />
      </ListCard>
    </Section>
  );
}

export function TravellersSection({ booking, action }: EditableProps<Travellers>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatParty } = useFormatters();
  const { travellers, contactPhone } = booking;
  return (
    <Section title={t('bookings.travellers')} subtitle={formatParty(booking)} action={action}>
      <ListCard>
        {travellers.map((traveller, index) => (
          <ListRow
            key={index}
            icon={traveller.isChild ? 'happy-outline' : 'person-outline'}
            title={formatFullName(traveller)}
            subtitle={joinDetails(
              formatDate(traveller.birthDate, 'longWithYear'),
              traveller.documentNo &&
                t('bookings.documentNumber', { number: traveller.documentNo }),
            )}
          />
        ))}
        {contactPhone ? (
          <ListRow icon="call-outline" title={contactPhone} subtitle={t('bookings.contactPhone')} />
        ) : null}
      </ListCard>
    </Section>
  );
}

export function PriceSection({ booking, action }: EditableProps<Price>): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('bookings.price')} action={action}>
      <Card>
        <PriceLines priceLines={booking.priceLines} totalCents={booking.totalCents} />
      </Card>
    </Section>
  );
}
