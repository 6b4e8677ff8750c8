import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavouriteCount } from '../../store/favourites';
import { useIsGuest } from '../../store/session';
import { Column, Notice, Text } from '../ui';

type Props = { loadedCount: number };

export function FavouriteListFooter({ loadedCount }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useIsGuest();
  const unloadedCount = useFavouriteCount() - loadedCount;

  return (
    <Column gap="md">
      <Text variant="caption" color="textSecondary" align="center">
        {unloadedCount > 0
          ? t('favourites.unloadedCount', { count: unloadedCount })
          : t('favourites.priceNote')}
      </Text>
      {isGuest && (
        <Notice
          tone="info"
          message={t('favourites.guest.message')}
          action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Column>
  );
}
