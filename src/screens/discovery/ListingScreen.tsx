import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Region } from '../../../api/generated';
import {
  NextPageFallback,
  QueryFallback,
  Screen,
  useContentPadding,
  useRefreshControl,
} from '../../components/common';
import { CountryChips } from '../../components/discovery/CountryChips';
import { ListingCard } from '../../components/discovery/ListingCard';
import { OfferListSkeleton } from '../../components/results/OfferList';
import { EmptyState } from '../../components/ui';
import { loadNextPage } from '../../hooks/common/paging';
import { useListing, type ListingKind } from '../../hooks/discovery/useListing';
import { spacing } from '../../theme';

type Props = { kind: ListingKind; region: Region; countryCodes: string[] };

/** With several `countryCodes`, it opens on the whole `region`. */
export function ListingScreen({ kind, region, countryCodes }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedCode, setSelectedCode] = useState(
    countryCodes.length > 1 ? undefined : countryCodes[0],
  );
  const query = useListing(kind, selectedCode ? { countryCode: selectedCode } : { region });
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  // The previous country's data keeps only the chips on screen.
  const items = query.isPlaceholderData ? undefined : query.data?.items;
  const countries = countryCodes.flatMap(
    (code) => query.data?.countries.find(({ countryCode }) => countryCode === code) ?? [],
  );

  const emptyState = (
    <EmptyState
      icon="compass"
      title={t(`discovery.${kind}.emptyTitle`)}
      message={t('discovery.listing.emptyMessage')}
      action={{
        label: t('discovery.requestInformation'),
        onPress: () => navigation.navigate('Support'),
      }}
    />
  );

  return (
    <Screen title={t(`discovery.${kind}.title`)}>
      {countries.length > 1 && (
        <CountryChips
          countries={countries}
          selectedCode={selectedCode}
          onSelect={setSelectedCode}
        />
      )}
      <FlatList
        key={selectedCode}
        data={items}
        renderItem={({ item }) => <ListingCard item={item} />}
        ListEmptyComponent={
          items ? emptyState : <QueryFallback query={query} skeleton={<OfferListSkeleton />} />
        }
        ListFooterComponent={<NextPageFallback query={query} skeleton={<OfferListSkeleton />} />}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentPadding]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.lg } });
