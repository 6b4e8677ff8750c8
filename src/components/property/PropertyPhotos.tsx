import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoPager } from './PhotoPager';
import type { Picture, PropertySummary } from '../../../api/generated';
import { radii, spacing, useTheme } from '../../theme';
import { RemotePicture } from '../common';
import { Badge, Touchable } from '../ui';

export const PHOTO_HEIGHT = 300;

type Props = {
  property: PropertySummary;
  /** Undefined until the property's details have loaded. */
  photos: Picture[] | undefined;
};

export const PropertyPhotos = memo(function PropertyPhotos({ property, photos }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const visiblePhotos = photos ?? (property.picture ? [property.picture] : []);
  const total = visiblePhotos.length;

  return (
    <View style={styles.frame}>
      {total === 0 && <RemotePicture picture={null} style={StyleSheet.absoluteFill} />}
      <PhotoPager
        photos={visiblePhotos}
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
      <LinearGradient
        colors={[colors.backdrop, colors.pictureScrimTransparent]}
        style={styles.statusBarScrim}
      />
      {total > 1 && (
        <View aria-hidden style={styles.counter}>
          <Badge tone="overlay" label={`${currentIndex + 1} / ${total}`} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { height: PHOTO_HEIGHT },
  photo: { flex: 1 },
  statusBarScrim: { position: 'absolute', width: '100%', height: 88, pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: radii.sheet + spacing.md,
    pointerEvents: 'none',
  },
});
