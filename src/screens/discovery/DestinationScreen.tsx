import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DestinationPage } from '../../../api/generated';
import { DestinationList } from '../../components/discovery/DestinationList';
import { DestinationMap } from '../../components/discovery/DestinationMap';
import { PageFallback } from '../../components/discovery/PageFallback';
import { useDestinationOffers } from '../../hooks/discovery/useDestinationOffers';
import { useDestinationPage } from '../../hooks/search/useDestinationPage';
import type { ScreenProps } from '../../navigation/routes';

export function DestinationScreen({ route }: ScreenProps<'Destination'>): ReactNode {
  const { t } = useTranslation();
  const { region, destinationId = null } = route.params;
  const pageQuery = useDestinationPage({ region, destinationId });

  if (!pageQuery.data) {
    return <PageFallback title={t('discovery.destination.title')} query={pageQuery} />;
  }
  return <DestinationContent key={destinationId ?? region} page={pageQuery.data} />;
}

function DestinationContent({ page }: { page: DestinationPage }): ReactNode {
  const offers = useDestinationOffers(page);
  const [isMapVisible, setIsMapVisible] = useState(false);

  return isMapVisible ? (
    <DestinationMap offers={offers} onShowList={() => setIsMapVisible(false)} />
  ) : (
    <DestinationList offers={offers} onShowMap={() => setIsMapVisible(true)} />
  );
}
