import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '../../theme';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Darkens the bottom of a picture behind `children`, so that `onPicture` text stays legible. */
export function PictureScrim({ children, style }: Props): ReactNode {
  const { pictureScrimTransparent, pictureScrimMinimum, pictureScrim } = useTheme().colors;
  return (
    <>
      <LinearGradient colors={[pictureScrimTransparent, pictureScrimMinimum]} style={styles.fade} />
      <LinearGradient colors={[pictureScrimMinimum, pictureScrim]} style={[styles.content, style]}>
        {children}
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { marginTop: 'auto', height: 48 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
