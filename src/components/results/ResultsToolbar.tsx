import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OfferSort } from '../../../api/generated';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useActiveFilters } from '../../hooks/search/useActiveFilters';
import { joinDetails } from '../../utils/lists';
import type { CriteriaEditorProps } from '../search/editorProps';
import { FilterSheet } from '../search/FilterSheet';
import { Chip, Column, OptionSheet, Row, Text } from '../ui';

const SORTS: OfferSort[] = ['price', 'rating'];

type Props = CriteriaEditorProps & {
  totalCount?: number;
  /** The options of the area filter. */
  areas?: string[];
};

export function ResultsToolbar({ criteria, totalCount, areas, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const filterSheet = useDisclosure();
  const sortSheet = useDisclosure();
  const filterCount = useActiveFilters(criteria).length;
  const { sort = 'price' } = criteria;
  const sortLabel = t(`results.sort.${sort}.label`);

  return (
    <Column>
      <Row wrap>
        <Chip
          icon="options-outline"
          label={joinDetails(t('results.filters.title'), filterCount > 0 && `${filterCount}`)}
          isDisabled={!isOnline}
          onPress={filterSheet.onOpen}
        />
        <Chip
          icon="swap-vertical"
          label={sortLabel}
          accessibilityLabel={`${t('results.sort.title')}: ${sortLabel}`}
          isDisabled={!isOnline}
          onPress={sortSheet.onOpen}
        />
        {totalCount !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.count}>
            {t('results.propertyCount', { count: totalCount })}
          </Text>
        )}
      </Row>
      <FilterSheet {...filterSheet} criteria={criteria} areas={areas} onApply={onChange} />
      <OptionSheet
        {...sortSheet}
        title={t('results.sort.title')}
        options={SORTS.map((value) => ({
          value,
          title: t(`results.sort.${value}.label`),
          subtitle: t(`results.sort.${value}.hint`),
        }))}
        selectedValue={sort}
        onSelect={(newSort) => onChange({ sort: newSort })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ count: { marginLeft: 'auto' } });
