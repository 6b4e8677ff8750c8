import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Screen, ScrollContent } from '../common';
import { Column, Text } from '../ui';

type Props = { heading: string; message: string; footer: ReactNode; children: ReactNode };

/** The frame of both steps. It has no picture, so that the field stays above the keyboard. */
export function SignInLayout({ heading, message, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Screen title={t('signIn.title')} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text role="heading" variant={isLargeText ? 'title' : 'display'}>
            {heading}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gutter, paddingTop: spacing.md } });
