import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoPager } from './PhotoPager';
import type { Picture, PropertySummary, Tag } from '../../../api/generated';
import { radii, spacing } from '../../theme';
import { RemotePicture } from '../common';
import { TagBadge } from '../offer';
import { Badge, Column, Row, Touchable } from '../ui';

export const PHOTO_HEIGHT = 300;

type Props = {
  property: PropertySummary;
  tags: Tag[];
  /** Undefined until the property's details have loaded. */
  photos: Picture[] | undefined;
};

export const PropertyPhotos = memo(function PropertyPhotos({
  property,
  tags,
  photos,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const visiblePhotos = photos ?? (property.picture ? [property.picture] : []);
  const total = visiblePhotos.length;

  return (
    <View style={styles.frame}>
      {total === 0 && <RemotePicture picture={null} style={StyleSheet.absoluteFill} />}
      <PhotoPager
        photos={visiblePhotos}
        height={PHOTO_HEIGHT}
        onIndexChange={setCurrentIndex}
        renderPhoto={(photo, photoIndex) => (
          <Touchable
            role="button"
            aria-label={t('property.gallery.openPhoto', { number: photoIndex + 1, total })}
            onPress={() =>
              navigation.navigate('Gallery', { propertyId: property.id, initialIndex: photoIndex })
            }
            style={styles.photo}
          >
            <RemotePicture picture={photo} size="gallery" style={styles.photo} />
          </Touchable>
        )}
      />
      <Row justify="space-between" align="flex-end" style={styles.badges}>
        <Column flex={1}>
          <TagBadge tags={tags} />
        </Column>
        {total > 1 && (
          <View aria-hidden>
            <Badge tone="overlay" label={`${currentIndex + 1} / ${total}`} />
          </View>
        )}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { height: PHOTO_HEIGHT },
  photo: { flex: 1 },
  badges: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: radii.sheet + spacing.md,
    pointerEvents: 'none',
  },
});
