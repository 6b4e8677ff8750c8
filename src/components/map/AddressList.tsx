import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-virtualized-view';

import { MapOfferCard } from './MapOfferCard';
import type { Offer } from '../../../api/generated';
import { spacing } from '../../theme';
import type { Party } from '../../utils/party';
import { useContentPadding } from '../common';
import { Notice } from '../ui';

type Props = { offers: Offer[]; party: Party };

/** Replaces the map. It is memoised because its scroll view remounts its children on each render. */
export const AddressList = memo(function AddressList({ offers, party }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={useContentPadding()}>
      <Notice
        tone="info"
        title={t('discovery.map.unavailableTitle')}
        message={t('discovery.map.unavailableMessage')}
      />
      <FlatList
        data={offers}
        keyExtractor={(offer) => offer.property.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <MapOfferCard hasAddress offer={item} party={party} />
          </View>
        )}
      />
    </ScrollView>
  );
});

// A nested list ignores `contentContainerStyle`, so each item has the gap.
const styles = StyleSheet.create({ item: { paddingTop: spacing.md } });
