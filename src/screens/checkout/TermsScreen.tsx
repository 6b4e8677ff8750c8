import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TermsSections } from '../../components/checkout/TermsSections';
import { QueryFallback, Screen, ScrollContent } from '../../components/common';
import { CardsSkeleton } from '../../components/ui';
import { useTerms } from '../../hooks/checkout/useTerms';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/lists';

export function TermsScreen({ route }: ScreenProps<'Terms'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { version, countryCode } = route.params;
  const terms = useTerms(version, countryCode);
  const subtitle = joinDetails(
    t('checkout.terms.version', { version }),
    terms.data && formatDate(terms.data.publishedAt, 'longWithYear'),
  );

  return (
    <Screen title={t('checkout.terms.title')} subtitle={subtitle}>
      <ScrollContent>
        {terms.data ? (
          <TermsSections terms={terms.data} />
        ) : (
          <QueryFallback query={terms} skeleton={<CardsSkeleton cardHeights={[260, 220, 220]} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
