import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadCount } from '../../hooks/support/useUnreadCount';
import { spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { Badge, Card, Icon, ListCard, ListRow, Row, Text, Touchable, type IconName } from '../ui';

type Props = { isGuest?: boolean };

type Link = {
  icon: IconName;
  title: string;
  subtitle?: string;
  badgeCount?: number;
  onPress: () => void;
};

/** Tiles leave the next trip in view. Rows suit a guest's page and large text. */
export function AccountLinks({ isGuest = false }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const links: Link[] = [
    {
      icon: 'heart-outline',
      title: t('favourites.title'),
      onPress: () => navigation.navigate('Favourites'),
    },
    {
      icon: 'chatbubble-ellipses-outline',
      title: t('support.title'),
      subtitle: unreadCount > 0 ? t('support.unreadCount', { count: unreadCount }) : undefined,
      badgeCount: unreadCount,
      onPress: () => navigation.navigate('Support'),
    },
  ];
  if (!isGuest) {
    links.push({
      icon: 'person-outline',
      title: t('account.profile.title'),
      onPress: () => navigation.navigate('Profile'),
    });
  }

  if (isGuest || isLargeText) {
    return (
      <ListCard>
        {links.map((link) => (
          <ListRow key={link.icon} {...link} subtitleColor="accent" />
        ))}
      </ListCard>
    );
  }
  return (
    <Row align="stretch">
      {links.map((link) => (
        <LinkTile key={link.icon} {...link} />
      ))}
    </Row>
  );
}

function LinkTile({ icon, title, subtitle, badgeCount = 0, onPress }: Link): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={joinDetails(title, subtitle)}
      onPress={onPress}
      style={styles.tile}
    >
      <Card gap="xs" padding="none" style={styles.card}>
        <Icon name={icon} size={24} color="primary" />
        <Text variant="caption" weight="bold" align="center">
          {title}
        </Text>
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Badge tone="deal" label={String(badgeCount)} />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.lg },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.sm },
});
