import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from './Wordmark';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { Column, Row, Text } from '../ui';

/** The minimum distance from the top of the screen to the search bar. */
export const HERO_HEIGHT = 292;
const SEARCH_BAR_OVERLAP = 34;

export function HomeHero(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { colors, isLargeText } = useTheme();
  // Large text reaches the bright middle of the picture.
  const middleColor = isLargeText ? colors.backdrop : colors.pictureScrimTransparent;

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <Image
        source={require('../../assets/home-hero.webp')}
        contentPosition="top"
        accessible={false}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[colors.backdrop, middleColor, middleColor, colors.backdrop]}
        locations={[0, 0.42, 0.5, 0.82]}
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.wordmark}>
        <Wordmark isOnPicture />
      </Row>
      <Column>
        <Text role="heading" variant="display" color="onPicture">
          {t('home.title')}
        </Text>
        <Text color="onPicture">{t('home.tagline')}</Text>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    justifyContent: 'space-between',
    gap: 96,
    minHeight: HERO_HEIGHT + SEARCH_BAR_OVERLAP,
    marginHorizontal: -spacing.gutter,
    marginBottom: -(SEARCH_BAR_OVERLAP + spacing.md),
    paddingHorizontal: spacing.gutter,
    paddingBottom: SEARCH_BAR_OVERLAP + spacing.lg,
    backgroundColor: colors.pictureScrim,
  },
  wordmark: { minHeight: sizes.touchTarget },
}));
