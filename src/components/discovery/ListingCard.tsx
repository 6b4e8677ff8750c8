import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DurationBadge } from './DurationBadge';
import { ListingPrice } from './ListingPrice';
import type { ListingItem } from '../../hooks/discovery/useListing';
import { spacing } from '../../theme';
import { RemotePicture } from '../common';
import { Card, Column, Divider, Text, Touchable } from '../ui';

type Props = { item: ListingItem };

export function ListingCard({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTour = 'dayCount' in item;

  function openDetail(): void {
    if (isTour) {
      navigation.navigate('Tour', { tourId: item.id });
    } else {
      navigation.navigate('Experience', { experienceId: item.id });
    }
  }

  return (
    <Touchable role="button" onPress={openDetail}>
      <Card gap="none" padding="none">
        <RemotePicture picture={item.picture} style={styles.picture}>
          <DurationBadge item={item} />
        </RemotePicture>
        <Column gap="sm" style={styles.body}>
          <Column>
            <Text variant="heading">{item.name}</Text>
            <Text variant="caption" weight="semibold">
              {item.countryName}
            </Text>
          </Column>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {item.description}
          </Text>
          <Divider />
          <ListingPrice
            label={t(isTour ? 'discovery.tours.priceFrom' : 'discovery.experiences.priceFrom')}
            priceCents={item.priceFromCents}
          />
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { height: 176, padding: spacing.md },
  body: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
