import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import type { SearchCriteria } from '../../../api/generated';
import { Screen, ScrollContent } from '../../components/common';
import { ActiveFilterChips } from '../../components/results/ActiveFilterChips';
import { SearchButton } from '../../components/search/SearchButton';
import { SearchForm } from '../../components/search/SearchForm';
import { useEmptySearch } from '../../hooks/search/useEmptySearch';
import { useOpenResults } from '../../hooks/search/useOpenResults';
import { usePriceCalendar } from '../../hooks/search/usePriceCalendar';
import { useSearchDateExpiry } from '../../hooks/search/useSearchDateExpiry';
import { updateCriteria, useSearchStore } from '../../store/search';
import { spacing, useReducedMotion } from '../../theme';
import { changeCriteria } from '../../utils/search/searches';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const { criteria, destination, assumedFields } = useSearchStore();
  const emptySearch = useEmptySearch(criteria);
  const openResults = useOpenResults();
  useSearchDateExpiry(usePriceCalendar(criteria).data?.today);

  function submitSearch(changes: SearchCriteria): void {
    openResults(changeCriteria({ criteria, destination, assumedFields }, changes));
  }

  return (
    <Screen
      title={t('search.title')}
      footer={
        <SearchButton
          criteria={criteria}
          relaxation={emptySearch?.relaxation}
          onSubmit={submitSearch}
        />
      }
    >
      <ScrollContent ref={scrollViewRef} contentContainerStyle={styles.content}>
        <ActiveFilterChips criteria={criteria} onChange={updateCriteria} />
        <SearchForm
          criteria={criteria}
          emptySearch={emptySearch}
          onChange={updateCriteria}
          onScrollRequest={(y) =>
            scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced })
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
