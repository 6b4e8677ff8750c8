import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertySkeleton } from './PropertySkeleton';
import { getErrorCode, type ApiErrorCode } from '../../../api/errors';
import type { StackNavigation } from '../../navigation/routes';
import { QueryFallback, Screen, ScrollContent } from '../common';
import { EmptyState } from '../ui';

/** The answers to an unknown and to a malformed departure id. A retry cannot change them. */
const INVALID_LINK_CODES: ApiErrorCode[] = ['not_found', 'validation_failed'];

type Props = { departureQuery: UseQueryResult };

/** The whole screen, while nothing is known about the departure. */
export function PropertyFallback({ departureQuery }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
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
        {INVALID_LINK_CODES.includes(getErrorCode(departureQuery.error)) ? (
          <EmptyState
            icon="search"
            title={t('property.notFoundTitle')}
            message={t('errors.not_found')}
            action={{
              label: t('property.searchAnother'),
              onPress: () => navigation.replace('Search'),
            }}
          />
        ) : (
          <QueryFallback query={departureQuery} skeleton={null} />
        )}
      </ScrollContent>
    </Screen>
  );
}
