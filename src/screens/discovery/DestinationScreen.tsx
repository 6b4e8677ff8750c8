import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationContent } from '../../components/discovery/DestinationContent';
import { PageFallback } from '../../components/discovery/PageFallback';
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
