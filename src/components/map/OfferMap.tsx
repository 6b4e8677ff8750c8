import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AddressList } from './AddressList';
import { MapOfferCard } from './MapOfferCard';
import { PinBubble } from './PinBubble';
import type { Offer } from '../../../api/generated';
import { useMapTiles } from '../../hooks/discovery/useMapTiles';
import { useFormatters } from '../../i18n/useFormatters';
import type { MapPin } from '../../services/map';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import type { Party } from '../../utils/party';
import { useContentPadding } from '../common';
import { Icon, Text } from '../ui';

type Props = { offers: Offer[]; party: Party };

/** A price pin for each of `offers`, above the card of the selected one. */
export function OfferMap({ offers, party }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const { isLargeText } = useTheme();
  const { formatPrice } = useFormatters();
  const { MapView, onTilesLoaded } = useMapTiles();
  const [selectedPropertyId, setSelectedPropertyId] = useState<string>();
  const selectedOffer =
    offers.find(({ property }) => property.id === selectedPropertyId) ?? offers[0];

  function createPin(offer: Offer): MapPin {
    const { id, name, latitude, longitude } = offer.property;
    const isSelected = offer === selectedOffer;
    const price = formatPrice(offer.pricePerPersonCents);
    const content = (
      <PinBubble isSelected={isSelected}>
        {isSelected || !isLargeText ? (
          <Text variant="small" weight="extrabold" color={isSelected ? 'onPrimary' : 'text'}>
            {price}
          </Text>
        ) : (
          // Large prices would cover each other.
          <Icon name="bed" size={16} color="primary" />
        )}
      </PinBubble>
    );
    const label = t('discovery.map.pin', { name, price });
    return { id, label, latitude, longitude, isSelected, content };
  }

  if (!MapView) {
    return <AddressList offers={offers} party={party} />;
  }
  return (
    <>
      <View style={styles.map}>
        <MapView
          pins={offers.map(createPin)}
          onPinPress={setSelectedPropertyId}
          onTilesLoaded={onTilesLoaded}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, contentPadding]}
      >
        {selectedOffer && <MapOfferCard offer={selectedOffer} party={party} />}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  // Below the map, not over it, so that Google's logo and legal link stay visible.
  panel: { flexGrow: 0, maxHeight: '45%' },
  panelContent: { paddingTop: spacing.md },
}));
