import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferListSkeleton } from './OfferList';
import { useActiveFilters } from '../../hooks/search/useActiveFilters';
import { useEmptySearch, type DescribedEmptySearch } from '../../hooks/search/useEmptySearch';
import { usePriceCalendar } from '../../hooks/search/usePriceCalendar';
import { EMPTY_FILTERS } from '../../utils/search/searchCriteria';
import type { CriteriaEditorProps } from '../search/editorProps';
import { useNoMatchAction } from '../search/NoMatchNotice';
import { EmptyState, TextButton } from '../ui';

type Props = CriteriaEditorProps & { onEditParty: () => void; onEditSearch: () => void };

export function EmptyResults(props: Props): ReactNode {
  const { t } = useTranslation();
  const emptySearch = useEmptySearch(props.criteria);
  const calendarQuery = usePriceCalendar(props.criteria);

  if (emptySearch) {
    return <ExplainedEmptyResults {...props} emptySearch={emptySearch} />;
  }
  if (calendarQuery.isFetching) {
    return <OfferListSkeleton />;
  }
  // The calendar failed to load, or the last offer was sold after it had loaded.
  return (
    <EmptyState
      icon="search"
      title={t('results.noProperties')}
      message={t('results.noPropertiesHint')}
      action={{ label: t('results.editSearch'), onPress: props.onEditSearch }}
    />
  );
}

function ExplainedEmptyResults(props: Props & { emptySearch: DescribedEmptySearch }): ReactNode {
  const { criteria, emptySearch, onChange } = props;
  const { t } = useTranslation();
  const action = useNoMatchAction(props);
  const hasFilters = useActiveFilters(criteria).length > 0;
  const isDateCause = emptySearch.reason === 'dates';

  return (
    <EmptyState
      icon={isDateCause ? 'calendar' : 'search'}
      title={emptySearch.title}
      message={isDateCause ? t('results.otherDatesHint') : emptySearch.message}
      action={action}
    >
      {isDateCause && hasFilters && (
        <TextButton
          label={t('search.relaxations.filters.action')}
          onPress={() => onChange(EMPTY_FILTERS)}
        />
      )}
    </EmptyState>
  );
}
