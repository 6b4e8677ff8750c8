import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from './Wordmark';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { PictureScrim, Row, Text } from '../ui';

/** The minimum distance from the top of the screen to the search bar. */
export const HERO_HEIGHT = 284;
const SEARCH_BAR_OVERLAP = 34;

export function HomeHero(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <Image
        source={require('../../assets/home-hero.webp')}
        accessible={false}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.wordmark}>
        <Wordmark isOnPicture />
      </Row>
      <PictureScrim style={styles.scrim}>
        <Text role="heading" variant="display" color="onPicture">
          {t('home.title')}
        </Text>
        <Text color="onPicture">{t('home.tagline')}</Text>
      </PictureScrim>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    minHeight: HERO_HEIGHT + SEARCH_BAR_OVERLAP,
    marginHorizontal: -spacing.gutter,
    marginBottom: -(SEARCH_BAR_OVERLAP + spacing.md),
    backgroundColor: colors.pictureScrim,
  },
  wordmark: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  scrim: { paddingHorizontal: spacing.gutter, paddingBottom: SEARCH_BAR_OVERLAP + spacing.lg },
}));
