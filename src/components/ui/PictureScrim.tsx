import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '../../theme';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Darkens the bottom of a picture behind `children`, so that `onPicture` text stays legible. */
export function PictureScrim({ children, style }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.pictureScrimTransparent, colors.pictureScrim]}
      locations={[0, 0.75]}
      style={[styles.scrim, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scrim: { marginTop: 'auto', padding: spacing.lg, paddingTop: 56 },
});
