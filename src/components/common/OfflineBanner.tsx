import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, spacing } from '../../theme';
import { Icon, Row, Text, useAnnouncement } from '../ui';

type Props = { bottomInset: number };

export function OfflineBanner({ bottomInset }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('common.offlineBanner');
  useAnnouncement(useIsFocused() ? message : undefined);

  return (
    <Row
      role="alert"
      justify="center"
      style={[styles.banner, { paddingBottom: bottomInset + spacing.sm }]}
    >
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.warningSurface,
  },
}));
