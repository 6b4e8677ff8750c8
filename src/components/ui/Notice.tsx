import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { TONE_COLORS } from './tones';
import { useAnnouncement } from './useAnnouncement';
import { radii, spacing, useTheme } from '../../theme';

const TONE_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'information-circle',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

type Props = {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
};

/** An inline message. Screen readers announce a warning or an error when it appears. */
export function Notice({ tone, title, message, action, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <Column
      role={isAlert ? 'alert' : undefined}
      gap="md"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row align="flex-start">
        <Icon name={TONE_ICONS[tone]} color={foreground} />
        <Column flex={1}>
          {title ? (
            <Text weight="bold" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={foreground} style={styles.message}>
              {message}
            </Text>
          ) : null}
          {action && <TextButton {...action} style={styles.action} />}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.button },
  message: { paddingTop: 2 },
  action: { marginBottom: -spacing.sm },
});
