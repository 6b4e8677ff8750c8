import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavouriteCount, useIsGuestList } from '../../store/favourites';
import { Column, Notice, Text } from '../ui';

type Props = { loadedCount: number };

export function FavouriteListFooter({ loadedCount }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuestList = useIsGuestList();
  const unloadedCount = useFavouriteCount() - loadedCount;

  return (
    <Column gap="md">
      <Text variant="caption" color="textSecondary" align="center">
        {unloadedCount > 0
          ? t('favourites.unloadedCount', { count: unloadedCount })
          : t('favourites.priceNote')}
      </Text>
      {isGuestList && (
        <Notice
          tone="info"
          message={t('favourites.guest.message')}
          action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Column>
  );
}
