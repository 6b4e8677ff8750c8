import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, Icon, Text, Touchable } from '../ui';

export function SearchBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable role="button" onPress={() => navigation.navigate('Search')} style={styles.bar}>
      <Column flex={1}>
        <Text variant="heading">{t('home.searchTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('home.searchHint')}
        </Text>
      </Column>
      <Column align="center" justify="center" style={styles.icon}>
        <Icon name="search" size={22} color="onPrimary" />
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 10,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  icon: { width: 48, height: 48, borderRadius: radii.button, backgroundColor: colors.primary },
}));
