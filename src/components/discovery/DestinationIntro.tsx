import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DestinationTile } from './DestinationTile';
import type { DestinationPage } from '../../../api/generated';
import { spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { getDestinationKey } from '../../utils/search/searchCriteria';
import { Carousel, RemotePicture } from '../common';
import { Column, ListCard, ListRow, PictureScrim, StatusBarScrim, Text } from '../ui';

export const DESTINATION_PICTURE_HEIGHT = 280;
const TILE_WIDTH = 150;

type Props = { page: DestinationPage };

/** Extends over the gutters, so its parent must have them as padding. */
export const DestinationIntro = memo(function DestinationIntro({ page }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const countryCodes = [...new Set(page.countries.map((country) => country.code))];
  const listingParams = { region: page.region, countryCodes };
  const propertyCount = t('results.propertyCount', { count: page.propertyCount });

  return (
    <Column gap="lg">
      <RemotePicture picture={page.picture} size="gallery" style={styles.picture}>
        <StatusBarScrim />
        <PictureScrim style={styles.scrim}>
          <Text role="heading" variant={isLargeText ? 'title' : 'display'} color="onPicture">
            {page.name}
          </Text>
          <Text weight="semibold" color="onPicture">
            {joinDetails(page.parentName, propertyCount)}
          </Text>
        </PictureScrim>
      </RemotePicture>
      <Text color="textSecondary">{page.introduction}</Text>
      {page.children.length > 1 && (
        <Carousel
          items={page.children}
          itemWidth={TILE_WIDTH}
          getKey={getDestinationKey}
          renderItem={(child) => <DestinationTile destination={child} style={styles.tile} />}
        />
      )}
      <ListCard>
        <ListRow
          icon="trail-sign-outline"
          title={t('discovery.tours.title')}
          subtitle={t('discovery.tours.hint')}
          onPress={() => navigation.navigate('Tours', listingParams)}
        />
        <ListRow
          icon="boat-outline"
          title={t('discovery.experiences.title')}
          subtitle={t('discovery.experiences.hint')}
          onPress={() => navigation.navigate('Experiences', listingParams)}
        />
      </ListCard>
    </Column>
  );
});

const styles = StyleSheet.create({
  picture: {
    minHeight: DESTINATION_PICTURE_HEIGHT,
    marginHorizontal: -spacing.gutter,
    paddingTop: 80,
  },
  scrim: { paddingHorizontal: spacing.gutter },
  tile: { flex: 1, minHeight: 116 },
});
