import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFilters } from '../../hooks/search/useActiveFilters';
import { useFormatters } from '../../i18n/useFormatters';
import { EMPTY_FILTERS, getParty } from '../../utils/search/searchCriteria';
import type { CriteriaEditorProps } from '../search/editorProps';
import { EmptyState } from '../ui';

export function EmptyDestination({ criteria, onChange }: CriteriaEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const navigation = useNavigation();
  const hasFilters = useActiveFilters(criteria).length > 0;

  if (hasFilters) {
    return (
      <EmptyState
        icon="options"
        title={t('search.noMatch.filters.title')}
        message={t('search.noMatch.filters.message')}
        action={{
          label: t('search.relaxations.filters.action'),
          onPress: () => onChange(EMPTY_FILTERS),
        }}
      />
    );
  }
  const party = formatParty(getParty(criteria));
  const openSearch = (): void => navigation.navigate('Search', undefined, { pop: true });
  return (
    <EmptyState
      icon="calendar"
      title={t('search.noMatch.no_departures.title')}
      message={t('discovery.destination.noOffersMessage', { party })}
      action={{ label: t('common.searchAnother'), onPress: openSearch }}
    />
  );
}
