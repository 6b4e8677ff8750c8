import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchCriteria } from '../../../api/generated';
import { useOffers } from '../../hooks/search/useOffers';
import { useFormatters } from '../../i18n/useFormatters';
import { QueryFallback } from '../common';
import { OfferCard, OfferCardSkeleton } from '../offer';
import { Section, Skeleton } from '../ui';

const VISIBLE_OFFER_COUNT = 3;

type Props = { criteria: SearchCriteria; emptyState: ReactNode };

/** Shares its query with Results, which therefore opens with its first page loaded. */
export function MatchesSection({ criteria, emptyState }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const query = useOffers(criteria);

  // Placeholder data belongs to the previous criteria and would contradict the chips.
  if (!query.data || query.isPlaceholderData) {
    return (
      <QueryFallback
        isCompact
        query={query}
        skeleton={
          <Skeleton>
            <OfferCardSkeleton />
          </Skeleton>
        }
      />
    );
  }

  const { offers, totalCount, party } = query.data;
  if (totalCount === 0) {
    return emptyState;
  }

  return (
    <Section
      title={t('assistant.matchesTitle')}
      subtitle={t('assistant.matchCount', { count: totalCount, party: formatParty(party) })}
    >
      {offers.slice(0, VISIBLE_OFFER_COUNT).map((offer) => (
        <OfferCard key={offer.departureId} offer={offer} party={party} />
      ))}
    </Section>
  );
}
