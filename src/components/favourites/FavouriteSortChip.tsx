import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/common/useDisclosure';
import { FAVOURITE_SORTS, type FavouriteSort } from '../../utils/favouriteEntries';
import { applyAndClose } from '../search/editorProps';
import { Chip, Column, OptionRow, Sheet } from '../ui';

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
      <Sheet {...sheet} title={t('favourites.sort.title')}>
        <Column gap="xs" role="radiogroup" aria-label={t('favourites.sort.title')}>
          {FAVOURITE_SORTS.map((option) => (
            <OptionRow
              key={option}
              role="radio"
              title={t(`favourites.sort.options.${option}`)}
              subtitle={t(`favourites.sort.descriptions.${option}`)}
              isSelected={option === sort}
              onPress={() => applyAndClose({ ...sheet, onApply: onChangeSort }, option)}
            />
          ))}
        </Column>
      </Sheet>
    </View>
  );
}
