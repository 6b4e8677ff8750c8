import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColumnTitles, EntryLinks } from './ComparisonHeader';
import { ComparisonRow } from './ComparisonRow';
import type { ColumnsProps } from './EntryColumns';
import { spacing } from '../../../theme';
import { CRITERIA, hasDifferentParties } from '../../../utils/favourites/comparison';
import { ScrollContent, useRefreshControl } from '../../common';
import { Column, Notice } from '../../ui';
import { StalePricesNotice } from '../StalePricesNotice';

const COLUMN_TITLES_INDEX = 1;

type Props = ColumnsProps & { pricesQuery: UseQueryResult };

export function ComparisonTable({ pricesQuery, ...columns }: Props): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(pricesQuery.refetch);
  const { entries, isStacked } = columns;

  return (
    <ScrollContent
      stickyHeaderIndices={isStacked ? undefined : [COLUMN_TITLES_INDEX]}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <Column gap="md" style={styles.section}>
        <StalePricesNotice entries={entries} pricesQuery={pricesQuery} />
        {hasDifferentParties(entries) && (
          <Notice
            tone="info"
            title={t('favourites.comparison.differentPartiesTitle')}
            message={t('favourites.comparison.differentPartiesMessage')}
          />
        )}
        <EntryLinks {...columns} />
      </Column>
      {!isStacked && <ColumnTitles entries={entries} />}
      {CRITERIA.map((criterion) => (
        <ComparisonRow key={criterion} criterion={criterion} {...columns} />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
  section: { paddingHorizontal: spacing.gutter },
});
