import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

export function AssistantButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable role="button" onPress={() => navigation.navigate('Assistant')} style={styles.button}>
      <Icon name="sparkles" color="primary" />
      <Text weight="bold" color="primary" style={styles.label}>
        {t('home.assistant')}
      </Text>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.button,
    backgroundColor: colors.primarySurface,
  },
  label: { flex: 1 },
}));
