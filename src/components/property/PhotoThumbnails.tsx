import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Picture } from '../../../api/generated';
import { createThemedStyles, radii, spacing, useReducedMotion } from '../../theme';
import { RemotePicture, useContentPadding } from '../common';
import { Touchable } from '../ui';

const THUMBNAIL_SIZE = 64;
const LEADING_THUMBNAIL_COUNT = 2;

type Props = { photos: Picture[]; currentIndex: number; onSelect: (photoIndex: number) => void };

export function PhotoThumbnails({ photos, currentIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    const firstVisibleIndex = Math.max(0, currentIndex - LEADING_THUMBNAIL_COUNT);
    const x = firstVisibleIndex * (THUMBNAIL_SIZE + spacing.xs);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [currentIndex, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('property.gallery.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {photos.map((photo, photoIndex) => (
        <Touchable
          key={photoIndex}
          role="radio"
          aria-label={t('property.gallery.photo', { number: photoIndex + 1, total: photos.length })}
          aria-checked={photoIndex === currentIndex}
          onPress={() => onSelect(photoIndex)}
          style={[styles.thumbnail, photoIndex === currentIndex && styles.selected]}
        >
          <RemotePicture picture={photo} style={styles.picture} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 2,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.text },
  picture: { flex: 1, borderRadius: radii.button - spacing.xs },
}));
