import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSearch } from '../../utils/search/searches';
import { Carousel } from '../common';
import { DEAL_CARD_SIZE, DealCard } from './DealCard';
import { FestiveCard } from './FestiveCard';
import { LastMinuteCard } from './LastMinuteCard';
import { ResortCard } from './ResortCard';
import type { HomeSection, HomeSectionKind, Offer } from '../../../api/generated';
import { createThemedStyles, spacing } from '../../theme';
import type { IsoDate } from '../../utils/dates';
import type { Party } from '../../utils/party';
import { OfferCard, type OfferProps } from '../offer';
import { Section } from '../ui';

const STACKED_CARD_COUNT = 3;

type Layout = {
  Card: ComponentType<OfferProps & { today: IsoDate }>;
  /** Without it, the first cards are stacked at full width. */
  carouselItemWidth?: number;
  isTinted?: boolean;
};

const LAYOUTS: Record<HomeSectionKind, Layout> = {
  deals: { Card: DealCard, carouselItemWidth: DEAL_CARD_SIZE.width },
  last_minute: { Card: LastMinuteCard, carouselItemWidth: 212 },
  festive: { Card: FestiveCard },
  all_inclusive: { Card: ResortCard, carouselItemWidth: 264, isTinted: true },
  italian_resorts: { Card: OfferCard, carouselItemWidth: 316 },
};

type Props = { section: HomeSection; party: Party; today: IsoDate };

export const OfferSection = memo(function OfferSection({
  section,
  party,
  today,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { Card, carouselItemWidth, isTinted } = LAYOUTS[section.kind];
  const title = t(`home.sections.${section.kind}.title`);
  const actionLabel = t(`home.sections.${section.kind}.seeAll`);

  // A section is not the traveller's own search, so it does not replace the one to resume.
  function openResults(): void {
    navigation.navigate('Results', { search: createSearch(section.criteria) });
  }

  function renderCard(offer: Offer): ReactNode {
    return <Card key={offer.departureId} offer={offer} party={party} today={today} />;
  }

  return (
    <View style={isTinted && styles.tinted}>
      <Section
        title={title}
        subtitle={t(`home.sections.${section.kind}.subtitle`)}
        action={{
          label: actionLabel,
          accessibilityLabel: t('home.seeAllOf', { actionLabel, title }),
          onPress: openResults,
        }}
      >
        {carouselItemWidth ? (
          <Carousel
            items={section.items}
            itemWidth={carouselItemWidth}
            getKey={(offer) => String(offer.departureId)}
            renderItem={renderCard}
          />
        ) : (
          section.items.slice(0, STACKED_CARD_COUNT).map(renderCard)
        )}
      </Section>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tinted: {
    marginTop: spacing.lg,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    backgroundColor: colors.primarySurface,
  },
}));
