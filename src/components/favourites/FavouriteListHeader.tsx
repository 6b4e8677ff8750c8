import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FavouriteSortChip, type SortProps } from './FavouriteSortChip';
import { StalePricesNotice } from './StalePricesNotice';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useFavouriteCount } from '../../store/favourites';
import { spacing, useTheme } from '../../theme';
import { MAX_FAVOURITE_COUNT } from '../../utils/favourites/favouriteChanges';
import type { FavouriteEntry } from '../../utils/favourites/favouriteEntries';
import { ExpiredSessionNotice } from '../account';
import { Column, Notice, Row, Text } from '../ui';

type Props = SortProps & {
  entries: FavouriteEntry[];
  pricesQuery: UseQueryResult;
  hasDelayedChanges: boolean;
};

export function FavouriteListHeader({
  entries,
  pricesQuery,
  hasDelayedChanges,
  ...sortProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const favouriteCount = useFavouriteCount();
  const hasPriceStatus = useIsOnline() && (pricesQuery.isFetching || pricesQuery.isSuccess);
  const priceStatus = t(
    pricesQuery.isFetching ? 'favourites.checkingPrices' : 'favourites.pricesCurrent',
  );

  return (
    <Column gap="md" style={styles.header}>
      <Row wrap justify="space-between">
        <FavouriteSortChip {...sortProps} />
        <Column align={isLargeText ? 'flex-start' : 'flex-end'} style={styles.summary}>
          <Text variant="caption" weight="bold">
            {t('favourites.holidayCount', { count: favouriteCount })}
          </Text>
          {(hasDelayedChanges || hasPriceStatus) && (
            <Text variant="caption" color={hasDelayedChanges ? 'warning' : 'textSecondary'}>
              {hasDelayedChanges ? t('favourites.delayedChanges') : priceStatus}
            </Text>
          )}
        </Column>
      </Row>
      <StalePricesNotice entries={entries} pricesQuery={pricesQuery} />
      <ExpiredSessionNotice message={t('favourites.expiredSession')} />
      {favouriteCount >= MAX_FAVOURITE_COUNT && (
        <Notice
          tone="info"
          title={t('favourites.limit.title')}
          message={t('favourites.limit.message', { limit: MAX_FAVOURITE_COUNT })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  summary: { maxWidth: '100%' },
});
