import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getServerUrl } from '../../../api/client';
import type { Picture } from '../../../api/generated';
import { useIsOnline } from '../../hooks/common/useIsOnline';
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
  const path = size === 'card' ? picture?.cardPath : picture?.galleryPath;
  // A new picture or a change of connectivity is a new attempt.
  const attemptKey = `${path} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      <View style={styles.fallback}>
        <Icon name="image-outline" size={28} color="controlBorder" />
      </View>
      {picture && path && attemptKey !== failedAttemptKey && (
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
          onError={() => setFailedAttemptKey(attemptKey)}
          onLoad={() => setFailedAttemptKey(undefined)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fallback: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
}));
