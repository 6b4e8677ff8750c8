import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DestinationFilters } from './DestinationFilters';
import { DESTINATION_PICTURE_HEIGHT, DestinationIntro } from './DestinationIntro';
import { EmptyDestination } from './EmptyDestination';
import type { DestinationOffers } from '../../hooks/discovery/useDestinationOffers';
import { useFormatters } from '../../i18n/useFormatters';
import { getParty } from '../../utils/search/searchCriteria';
import { Screen, usePictureHeader } from '../common';
import { OfferList } from '../results/OfferList';
import { Button, Column, Section } from '../ui';

type Props = { offers: DestinationOffers; onShowMap: () => void };

export function DestinationList({ offers, onShowMap }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const insets = useSafeAreaInsets();
  const { headerMode, onScroll } = usePictureHeader(DESTINATION_PICTURE_HEIGHT);
  const party = formatParty(getParty(offers.criteria));

  const header = (
    <Column gap="sm">
      <DestinationIntro page={offers.page} />
      <Section
        title={t('discovery.destination.propertiesTitle')}
        subtitle={t('discovery.destination.priceNote', { party })}
      >
        <DestinationFilters {...offers} />
      </Section>
    </Column>
  );

  return (
    <Screen
      title={offers.page.name}
      headerMode={headerMode}
      footer={
        <Button icon="map-outline" label={t('discovery.destination.showMap')} onPress={onShowMap} />
      }
    >
      <OfferList
        shouldKeepScrollOffset
        topInset={insets.top}
        query={offers.query}
        header={header}
        emptyState={<EmptyDestination {...offers} />}
        onScroll={onScroll}
      />
    </Screen>
  );
}
