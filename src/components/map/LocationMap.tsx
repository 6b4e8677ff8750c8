import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PinBubble } from './PinBubble';
import type { PropertySummary } from '../../../api/generated';
import { useMapTiles } from '../../hooks/discovery/useMapTiles';
import { createThemedStyles, spacing } from '../../theme';
import { Card, Icon, Row, Text } from '../ui';

type Props = { property: PropertySummary };

/** The address of `property`, below its pin on a map where one can be drawn. */
export function LocationMap({ property }: Props): ReactNode {
  const styles = useStyles();
  const { MapView, onTilesLoaded } = useMapTiles();
  const { id, name, latitude, longitude, address } = property;
  const content = (
    <PinBubble isSelected>
      <Icon name="bed" size={22} color="onPrimary" />
    </PinBubble>
  );

  return (
    <Card gap="none" padding="none">
      {MapView && (
        <View style={styles.map}>
          <MapView
            pins={[{ id, label: name, latitude, longitude, content }]}
            onTilesLoaded={onTilesLoaded}
          />
        </View>
      )}
      <Row gap="md" style={styles.address}>
        <Icon name="location-outline" size={22} color="primary" />
        <Text selectable>{address}</Text>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { height: 180, backgroundColor: colors.surfaceMuted, pointerEvents: 'none' },
  address: { padding: spacing.lg },
}));
