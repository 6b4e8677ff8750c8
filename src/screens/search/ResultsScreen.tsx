import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SearchCriteria } from '../../../api/generated';
import { Screen } from '../../components/common';
import { ActiveFilterChips } from '../../components/results/ActiveFilterChips';
import { ChildrenField } from '../../components/results/ChildrenField';
import { EmptyResults } from '../../components/results/EmptyResults';
import { NearbyDatesBar } from '../../components/results/NearbyDatesBar';
import { OfferList } from '../../components/results/OfferList';
import { ResultsToolbar } from '../../components/results/ResultsToolbar';
import { PartySheet } from '../../components/search/PartySheet';
import { Column, IconButton } from '../../components/ui';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { getVisibleResults, useOffers } from '../../hooks/search/useOffers';
import { useSearchSummary } from '../../hooks/search/useSearchSummary';
import type { ScreenProps } from '../../navigation/routes';
import { fillSearchForm, saveSearch } from '../../store/search';
import { spacing, useTheme } from '../../theme';
import { getParty } from '../../utils/search/searchCriteria';
import { changeCriteria } from '../../utils/search/searches';

/** Below this window height, at the normal text size, the date bar scrolls with the list. */
const MIN_HEIGHT_FOR_FIXED_DATE_BAR = 700;

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactNode {
  const { t } = useTranslation();
  const { search } = route.params;
  const { criteria, assumedFields } = search;
  const { title, details } = useSearchSummary(search);
  const offersQuery = useOffers(criteria);
  const partySheet = useDisclosure();
  const { fontScale } = useTheme();
  const isDateBarFixed = useWindowDimensions().height / fontScale >= MIN_HEIGHT_FOR_FIXED_DATE_BAR;
  const party = getParty(criteria);
  const editorProps = { criteria, onChange: refineSearch };

  function refineSearch(changes: SearchCriteria): void {
    const refinedSearch = changeCriteria(search, changes);
    navigation.setParams({ search: refinedSearch });
    saveSearch(refinedSearch);
  }

  function editSearch(): void {
    fillSearchForm(search);
    navigation.navigate('Search', undefined, { pop: true });
  }

  const dateBar = <NearbyDatesBar {...editorProps} />;
  const listHeader = (
    <Column gap="md">
      {!isDateBarFixed && dateBar}
      <ActiveFilterChips {...editorProps} />
      {party.childAges.length > 0 && (
        <ChildrenField
          childAges={party.childAges}
          isAssumed={assumedFields.includes('childAges')}
          onPress={partySheet.onOpen}
        />
      )}
      {/* Gives a gap above the first card only when the header has content. */}
      <View />
    </Column>
  );

  return (
    <Screen
      title={title}
      subtitle={details}
      headerAction={
        <IconButton icon="pencil" label={t('results.editSearch')} onPress={editSearch} />
      }
    >
      <Column gap="md" style={styles.controls}>
        {isDateBarFixed && dateBar}
        <ResultsToolbar {...editorProps} totalCount={getVisibleResults(offersQuery)?.totalCount} />
      </Column>
      <OfferList
        query={offersQuery}
        header={listHeader}
        emptyState={
          <EmptyResults
            {...editorProps}
            onEditParty={partySheet.onOpen}
            onEditSearch={editSearch}
          />
        }
      />
      <PartySheet {...partySheet} party={party} onApply={refineSearch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
