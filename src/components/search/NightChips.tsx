import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchCriteria } from '../../../api/generated';
import { useCriteriaFormatters } from '../../hooks/search/useCriteriaFormatters';
import { useSearchOptions } from '../../hooks/search/useSearchOptions';
import { sizes } from '../../theme';
import { toggleItem } from '../../utils/lists';
import { QueryFallback } from '../common';
import { Chip, Column, Row, Skeleton, SkeletonBlock, Text } from '../ui';

type Props = {
  criteria: SearchCriteria;
  onChange: (nights: number[]) => void;
  /** Replaces the note on the selected night counts that the destination lacks. */
  notice?: ReactNode;
};

/** Offers only the night counts of the destination in `criteria`. */
export function NightChips({ criteria, onChange, notice }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNights } = useCriteriaFormatters();
  const optionsQuery = useSearchOptions(criteria);

  if (!optionsQuery.data) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock width="80%" height={sizes.touchTarget} radius="full" />
      </Skeleton>
    );
    return <QueryFallback isCompact query={optionsQuery} skeleton={skeleton} />;
  }

  const { nights = [] } = criteria;
  const offeredNights = optionsQuery.data.nights;
  const selectedNights = nights.filter((count) => offeredNights.includes(count));
  const missingNights = nights.filter((count) => !offeredNights.includes(count));
  return (
    <Column gap="sm">
      <Row wrap role="group" aria-label={t('search.nights.label')}>
        {offeredNights.map((count) => (
          <Chip
            key={count}
            role="checkbox"
            label={t('common.nightCount', { count })}
            isSelected={selectedNights.includes(count)}
            onPress={() => onChange(toggleItem(selectedNights, count))}
          />
        ))}
      </Row>
      {notice}
      {!notice && missingNights.length > 0 && (
        <Text variant="caption" color="warning">
          {t('search.nights.notOffered', { nights: formatNights(missingNights) })}
        </Text>
      )}
    </Column>
  );
}
