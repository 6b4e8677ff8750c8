import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Column, Icon, Row, Text } from '../ui';

export function AssistantIntro(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();

  return (
    <Row gap="md" align="flex-start" style={styles.intro}>
      {!isLargeText && (
        <Column align="center" justify="center" style={styles.icon}>
          <Icon name="sparkles" size={22} color="onPrimary" />
        </Column>
      )}
      <Column flex={1} gap="xs">
        <Text role="heading" variant="heading" weight="extrabold">
          {t('assistant.introTitle')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('assistant.introMessage')}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  intro: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.primarySurface },
  icon: { width: 44, height: 44, borderRadius: radii.button, backgroundColor: colors.primary },
}));
