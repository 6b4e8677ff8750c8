import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertySkeleton } from './PropertySkeleton';
import { LinkFallback, Screen, ScrollContent } from '../common';

type Props = { departureQuery: UseQueryResult };

/** The whole screen, while nothing is known about the departure. */
export function PropertyFallback({ departureQuery }: Props): ReactNode {
  const { t } = useTranslation();

  const title = t('property.fallbackTitle');

  if (departureQuery.isFetching) {
    return (
      <Screen title={title} headerMode="transparent">
        <PropertySkeleton />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <LinkFallback
          query={departureQuery}
          skeleton={null}
          notFoundTitle={t('property.notFoundTitle')}
        />
      </ScrollContent>
    </Screen>
  );
}
