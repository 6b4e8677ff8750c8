import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from './QueryFallback';
import { getErrorCode, type ApiErrorCode } from '../../../api/errors';
import type { StackNavigation } from '../../navigation/routes';
import { EmptyState } from '../ui';

/** The answers to an unknown and to a malformed id. A retry cannot change them. */
const INVALID_LINK_CODES: ApiErrorCode[] = ['not_found', 'validation_failed'];

type Props = { query: UseQueryResult; skeleton: ReactNode; notFoundTitle: string };

/** The `QueryFallback` of a catalogue page that a link can open. */
export function LinkFallback({ query, skeleton, notFoundTitle }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();

  if (!INVALID_LINK_CODES.includes(getErrorCode(query.error))) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      icon="search"
      title={notFoundTitle}
      message={t('errors.not_found')}
      action={{ label: t('common.searchAnother'), onPress: () => navigation.popTo('Search') }}
    />
  );
}
