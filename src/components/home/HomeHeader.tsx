import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from './Wordmark';
import { useUnreadCount } from '../../hooks/support/useUnreadCount';
import { createThemedStyles, spacing } from '../../theme';
import { IconButton, Row } from '../ui';

type Props = { isOpaque: boolean };

/** Lies over the content. Once opaque, it replaces the hero's wordmark and the search bar. */
export function HomeHeader({ isOpaque }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const hasUnreadMessages = unreadCount > 0;

  return (
    <Row
      style={[styles.header, isOpaque && styles.opaque, { paddingTop: insets.top + spacing.sm }]}
    >
      {isOpaque && <Wordmark />}
      <Row style={styles.buttons}>
        {isOpaque && (
          <IconButton
            variant="filled"
            icon="search"
            label={t('home.search')}
            onPress={() => navigation.navigate('Search')}
          />
        )}
        <IconButton
          icon="heart-outline"
          label={t('home.favourites')}
          onPress={() => navigation.navigate('Favourites')}
        />
        <IconButton
          icon="person-outline"
          label={
            hasUnreadMessages
              ? t('home.personalAreaUnread', { count: unreadCount })
              : t('home.personalArea')
          }
          hasDot={hasUnreadMessages}
          onPress={() => navigation.navigate('PersonalArea')}
        />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  buttons: { marginLeft: 'auto' },
}));
