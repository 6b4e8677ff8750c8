import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { findOldestCheckTime, type FavouriteEntry } from '../../utils/favourites/favouriteEntries';
import { Notice } from '../ui';

type Props = { entries: FavouriteEntry[]; pricesQuery: UseQueryResult };

/** Says when the prices were last checked, while offline or after a failed refresh. */
export function StalePricesNotice({ entries, pricesQuery }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateWithArticle } = useFormatters();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(pricesQuery.isFetching ? null : pricesQuery.error);
  const checkedAt = !isOnline || errorMessage ? findOldestCheckTime(entries) : undefined;
  if (!checkedAt) {
    return null;
  }

  const title = t('favourites.pricesChecked', {
    date: formatDateWithArticle(checkedAt, 'long'),
    time: formatDate(checkedAt, 'time'),
  });
  if (!isOnline) {
    return <Notice tone="info" title={title} message={t('favourites.pricesOutdated')} />;
  }
  const action = { label: t('common.retry'), onPress: pricesQuery.refetch };
  return <Notice tone="warning" title={title} message={errorMessage} action={action} />;
}
