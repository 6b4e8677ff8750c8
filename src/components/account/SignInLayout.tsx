import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Screen, ScrollContent } from '../common';
import { Column, Notice, Text } from '../ui';

type Props = {
  heading: string;
  message: ReactNode;
  /** A failed request. It is shown above `action`, where the keyboard cannot cover it. */
  errorMessage?: string;
  action: ReactNode;
  children: ReactNode;
};

/** The frame of both steps. It has no picture, so that the field stays above the keyboard. */
export function SignInLayout({
  heading,
  message,
  errorMessage,
  action,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          {action}
        </>
      }
    >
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
