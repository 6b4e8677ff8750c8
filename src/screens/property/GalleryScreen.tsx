import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryFallback, Screen, ScrollContent } from '../../components/common';
import { PhotoViewer } from '../../components/property/PhotoViewer';
import { CardsSkeleton } from '../../components/ui';
import { useProperty } from '../../hooks/property/useProperty';
import type { ScreenProps } from '../../navigation/routes';
import { ThemeProvider, useTheme } from '../../theme';

/** Dark in both appearances, so that the photographs stand out. */
export function GalleryScreen({ route }: ScreenProps<'Gallery'>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { propertyId, initialIndex } = route.params;
  const query = useProperty(propertyId);

  return (
    <ThemeProvider isDark fontScale={fontScale}>
      <Screen title={t('property.gallery.title')} subtitle={query.data?.name}>
        {query.data ? (
          <PhotoViewer photos={query.data.photos} initialIndex={initialIndex} />
        ) : (
          <ScrollContent contentContainerStyle={styles.fallback}>
            <QueryFallback query={query} skeleton={<CardsSkeleton cardHeights={[260]} />} />
          </ScrollContent>
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fallback: { justifyContent: 'center' } });
