import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Itinerary } from '../../components/discovery/Itinerary';
import { ListingDetail } from '../../components/discovery/ListingDetail';
import { ListingPrice } from '../../components/discovery/ListingPrice';
import { PageFallback } from '../../components/discovery/PageFallback';
import { CheckList, Section } from '../../components/ui';
import { useTour } from '../../hooks/discovery/useTour';
import type { ScreenProps } from '../../navigation/routes';

export function TourScreen({ route }: ScreenProps<'Tour'>): ReactNode {
  const { t } = useTranslation();
  const query = useTour(route.params.tourId);

  if (!query.data) {
    return <PageFallback title={t('discovery.tours.title')} query={query} />;
  }
  const { name, countryName, priceFromCents, itinerary, inclusions } = query.data;

  return (
    <ListingDetail
      item={query.data}
      price={<ListingPrice label={t('discovery.tours.priceFrom')} priceCents={priceFromCents} />}
      requestText={t('discovery.tours.request', { name, countryName })}
    >
      <Section title={t('discovery.tours.itineraryTitle')}>
        <Itinerary days={itinerary} />
      </Section>
      {inclusions.length > 0 && (
        <Section title={t('discovery.tours.inclusionsTitle')}>
          <CheckList items={inclusions} />
        </Section>
      )}
    </ListingDetail>
  );
}
