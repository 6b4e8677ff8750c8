import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DestinationFilters } from './DestinationFilters';
import { DestinationIntro } from './DestinationIntro';
import { EmptyDestination } from './EmptyDestination';
import type { DestinationOffers } from '../../hooks/discovery/useDestinationOffers';
import { useFormatters } from '../../i18n/useFormatters';
import { getParty } from '../../utils/search/searchCriteria';
import { OfferList } from '../results/OfferList';
import { Column, Section } from '../ui';

type Props = Pick<ScrollViewProps, 'onScroll'> & { offers: DestinationOffers };

export function DestinationList({ offers, onScroll }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const insets = useSafeAreaInsets();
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
    <OfferList
      shouldKeepScrollOffset
      topInset={insets.top}
      query={offers.query}
      header={header}
      emptyState={<EmptyDestination {...offers} />}
      onScroll={onScroll}
    />
  );
}
