import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StackNavigation } from '../../../navigation/routes';
import { spacing, useTheme } from '../../../theme';
import { Screen, ScrollContent } from '../../common';
import { Column, IconButton, Text, useAnnouncement } from '../../ui';

type Props = {
  illustration: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

/** Checkout is over, so the screen has a close button instead of Back. */
export function ConfirmationLayout({
  illustration,
  title,
  message,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<StackNavigation>();
  useAnnouncement(title);

  return (
    <Screen footer={footer}>
      <Column flex={1} style={{ marginTop: insets.top }}>
        <View style={styles.closeButton}>
          <IconButton
            icon="close"
            label={t('bookings.confirmation.close')}
            onPress={() => navigation.popTo('Home')}
          />
        </View>
        <ScrollContent>
          <Column gap="sm" style={styles.heading}>
            <View style={styles.illustration}>{illustration}</View>
            <Text role="heading" variant={isLargeText ? 'title' : 'headline'} align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </Column>
          {children}
        </ScrollContent>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.gutter, zIndex: 1 },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  illustration: { paddingBottom: spacing.sm },
});
