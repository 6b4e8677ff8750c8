import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { CompareButton } from '../../components/favourites/CompareButton';
import { FavouriteList } from '../../components/favourites/FavouriteList';
import { FavouriteListHeader } from '../../components/favourites/FavouriteListHeader';
import { FavouritesFallback } from '../../components/favourites/FavouritesFallback';
import { TextButton } from '../../components/ui';
import { useFavouritesScreen } from '../../hooks/favourites/useFavouritesScreen';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, selection, pendingQuery, refreshList, ...headerProps } = useFavouritesScreen();

  return (
    <Screen
      title={t('favourites.title')}
      headerAction={
        selection.isSelecting && (
          <TextButton label={t('common.cancel')} onPress={selection.cancelSelection} />
        )
      }
      footer={selection.canCompare && <CompareButton selection={selection} />}
    >
      {entries.length > 0 ? (
        <FavouriteList
          entries={entries}
          selection={selection}
          header={<FavouriteListHeader entries={entries} {...headerProps} />}
          onRefresh={refreshList}
        />
      ) : (
        <FavouritesFallback pendingQuery={pendingQuery} />
      )}
    </Screen>
  );
}
