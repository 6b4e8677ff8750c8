import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';

/** Darkens the top of a picture, so that the light status bar stays legible over it. */
export function StatusBarScrim(): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.backdrop, colors.pictureScrimTransparent]}
      style={styles.scrim}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 88, pointerEvents: 'none' },
});
