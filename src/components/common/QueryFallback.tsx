import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { EmptyState, Notice } from '../ui';

type Props = {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton: ReactNode;
  /** Shows a notice instead of an illustration, for a region of a screen. */
  isCompact?: boolean;
};

/** What stands in for a query that has no data: its offline, error or loading state. */
export function QueryFallback({ query, skeleton, isCompact = false }: Props): ReactNode {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(query.error);

  if (query.isPaused) {
    const content = { title: t('common.offlineTitle'), message: t('common.offlineMessage') };
    return isCompact ? (
      <Notice tone="info" {...content} />
    ) : (
      <EmptyState icon="cloud-offline" {...content} />
    );
  }
  if (errorMessage) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    const content = { title: t('common.errorTitle'), message: errorMessage, action };
    return isCompact ? (
      <Notice tone="error" {...content} />
    ) : (
      <EmptyState icon="alert-circle" iconColor="accent" {...content} />
    );
  }
  return skeleton;
}
