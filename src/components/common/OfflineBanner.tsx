import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, spacing } from '../../theme';
import { Icon, Row, Text } from '../ui';

type Props = { bottomInset: number };

export function OfflineBanner({ bottomInset }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      role="alert"
      justify="center"
      style={[styles.banner, { paddingBottom: bottomInset + spacing.sm }]}
    >
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        {t('common.offlineBanner')}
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
