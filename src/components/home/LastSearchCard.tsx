import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFilters } from '../../hooks/search/useActiveFilters';
import { useOpenResults } from '../../hooks/search/useOpenResults';
import { useSearchSummary } from '../../hooks/search/useSearchSummary';
import { joinDetails } from '../../utils/lists';
import type { Search } from '../../utils/search/searches';
import { ListCard, ListRow } from '../ui';

type Props = { search: Search };

export function LastSearchCard({ search }: Props): ReactNode {
  const { t } = useTranslation();
  const openResults = useOpenResults();
  const { title, details } = useSearchSummary(search);
  const [firstFilter] = useActiveFilters(search.criteria);

  return (
    <ListCard>
      <ListRow
        icon="time-outline"
        label={t('home.resumeSearch')}
        title={joinDetails(title, firstFilter?.label)}
        subtitle={details}
        onPress={() => openResults(search)}
      />
    </ListCard>
  );
}
