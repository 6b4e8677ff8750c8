import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getServerUrl } from '../../../api/client';
import type { Picture } from '../../../api/generated';
import { createThemedStyles } from '../../theme';
import { Icon } from '../ui';

type Props = {
  picture: Picture | null | undefined;
  size?: 'card' | 'gallery';
  fit?: 'cover' | 'contain';
  /** Description for screen readers. Without it the picture is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  /** Content drawn over the picture. */
  children?: ReactNode;
};

export function RemotePicture({
  picture,
  size = 'card',
  fit = 'cover',
  label = '',
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const [failedPaths, setFailedPaths] = useState<string[]>([]);
  const path = listPaths(picture, size).find((candidate) => !failedPaths.includes(candidate));

  useEffect(() => {
    // A change of connectivity allows a new attempt.
    if (failedPaths.length > 0) {
      return onlineManager.subscribe(() => setFailedPaths([]));
    }
  }, [failedPaths]);

  return (
    <View style={[styles.frame, style]}>
      {picture && path ? (
        <Image
          source={getServerUrl(path)}
          // The card size is usually cached by the list that led here.
          placeholder={size === 'gallery' ? getServerUrl(picture.cardPath) : undefined}
          contentFit={fit}
          placeholderContentFit={fit}
          recyclingKey={path}
          cachePolicy="memory-disk"
          transition={120}
          accessible={label !== ''}
          accessibilityLabel={label}
          onError={() => setFailedPaths([...failedPaths, path])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        // Not below the image: Android applies an ancestor's opacity to each view, so it would show.
        <View style={styles.fallback}>
          <Icon name="image-outline" size={28} color="controlBorder" />
        </View>
      )}
      {children}
    </View>
  );
}

/** In order of preference. Offline, the disk cache often has the card size only. */
function listPaths(picture: Props['picture'], size: Props['size']): string[] {
  if (!picture) {
    return [];
  }
  return size === 'gallery' ? [picture.galleryPath, picture.cardPath] : [picture.cardPath];
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fallback: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
}));
