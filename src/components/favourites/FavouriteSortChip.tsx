import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/common/useDisclosure';
import { FAVOURITE_SORTS, type FavouriteSort } from '../../utils/favourites/favouriteEntries';
import { Chip, OptionSheet } from '../ui';

export type SortProps = { sort: FavouriteSort; onChangeSort: (sort: FavouriteSort) => void };

export function FavouriteSortChip({ sort, onChangeSort }: SortProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const sortLabel = t(`favourites.sort.options.${sort}`);

  return (
    <View>
      <Chip
        icon="swap-vertical"
        label={sortLabel}
        accessibilityLabel={t('favourites.sort.label', { sort: sortLabel })}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={t('favourites.sort.title')}
        options={FAVOURITE_SORTS.map((value) => ({
          value,
          title: t(`favourites.sort.options.${value}`),
          subtitle: t(`favourites.sort.descriptions.${value}`),
        }))}
        selectedValue={sort}
        onSelect={onChangeSort}
      />
    </View>
  );
}
