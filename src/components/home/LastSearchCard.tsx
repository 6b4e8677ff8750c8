import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFilters } from '../../hooks/search/useActiveFilters';
import { useSearchSummary } from '../../hooks/search/useSearchSummary';
import { startSearch } from '../../store/search';
import { joinDetails } from '../../utils/lists';
import type { Search } from '../../utils/searchCriteria';
import { ListCard, ListRow } from '../ui';

type Props = { search: Search };

export function LastSearchCard({ search }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, details } = useSearchSummary(search);
  const [firstFilter] = useActiveFilters(search.criteria);

  function resumeSearch(): void {
    startSearch(search.criteria, search.destination);
    navigation.navigate('Results');
  }

  return (
    <ListCard>
      <ListRow
        icon="time-outline"
        label={t('home.resumeSearch')}
        title={joinDetails(title, firstFilter?.label)}
        subtitle={details}
        onPress={resumeSearch}
      />
    </ListCard>
  );
}
