import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';

import { PhotoPager } from './PhotoPager';
import { PhotoThumbnails } from './PhotoThumbnails';
import { ZoomView } from './ZoomView';
import type { Picture } from '../../../api/generated';
import { RemotePicture } from '../common';
import { Column, Text } from '../ui';

type Props = { photos: Picture[]; initialIndex: number };

export function PhotoViewer({ photos, initialIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const pagerRef = useRef<FlatList<Picture>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [pagerHeight, setPagerHeight] = useState(0);
  const total = photos.length;

  function showPhoto(index: number): void {
    setCurrentIndex(index);
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Column flex={1} gap="md">
      <View
        style={styles.photo}
        onLayout={({ nativeEvent }) => setPagerHeight(nativeEvent.layout.height)}
      >
        <PhotoPager
          height={pagerHeight}
          ref={pagerRef}
          photos={photos}
          initialIndex={initialIndex}
          onIndexChange={setCurrentIndex}
          renderPhoto={(photo, photoIndex) => (
            <ZoomView>
              <RemotePicture
                picture={photo}
                size="gallery"
                fit="contain"
                label={t('property.gallery.photo', { number: photoIndex + 1, total })}
                style={styles.photo}
              />
            </ZoomView>
          )}
        />
      </View>
      <Text weight="bold" align="center">
        {t('property.gallery.photo', { number: currentIndex + 1, total })}
      </Text>
      <PhotoThumbnails photos={photos} currentIndex={currentIndex} onSelect={showPhoto} />
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: 'transparent' } });
