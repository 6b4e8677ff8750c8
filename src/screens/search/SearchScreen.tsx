import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import type { SearchCriteria } from '../../../api/generated';
import { Screen, ScrollContent } from '../../components/common';
import { ActiveFilterChips } from '../../components/results/ActiveFilterChips';
import { SearchButton } from '../../components/search/SearchButton';
import { SearchForm } from '../../components/search/SearchForm';
import { useEmptySearch } from '../../hooks/search/useEmptySearch';
import type { ScreenProps } from '../../navigation/routes';
import { submitSearch, updateCriteria, useSearchStore } from '../../store/search';
import { spacing, useReducedMotion } from '../../theme';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const criteria = useSearchStore((state) => state.criteria);
  const emptySearch = useEmptySearch(criteria);

  function openResults(changes: SearchCriteria): void {
    submitSearch(changes);
    navigation.navigate('Results', undefined, { pop: true });
  }

  return (
    <Screen
      title={t('search.title')}
      footer={
        <SearchButton
          criteria={criteria}
          relaxation={emptySearch?.relaxation}
          onSubmit={openResults}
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
