import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../store/toast';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../utils/favourites/comparison';
import { isBookableEntry, type FavouriteEntry } from '../../utils/favourites/favouriteEntries';
import { toggleItem } from '../../utils/lists';

const NO_IDS: number[] = [];

export type ComparisonSelection = {
  canCompare: boolean;
  isSelecting: boolean;
  selectedIds: number[];
  startSelection: () => void;
  cancelSelection: () => void;
  toggleSelection: (departureId: number) => void;
};

/** The departures chosen for comparison. One that is removed or sells out leaves the selection. */
export function useComparisonSelection(entries: FavouriteEntry[]): ComparisonSelection {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [chosenIds, setChosenIds] = useState<number[] | null>(null);
  const bookableIds = useMemo(
    () => entries.filter(isBookableEntry).map(({ offer }) => offer.departureId),
    [entries],
  );
  const selectedIds = useMemo(
    () => (chosenIds ? bookableIds.filter((id) => chosenIds.includes(id)) : NO_IDS),
    [bookableIds, chosenIds],
  );
  const canCompare = bookableIds.length >= MIN_COMPARED_COUNT;
  const isSelecting = canCompare && chosenIds !== null;

  const toggleSelection = useCallback(
    (departureId: number) => {
      const nextIds = toggleItem(selectedIds, departureId);
      if (nextIds.length > MAX_COMPARED_COUNT) {
        showToast({ message: t('favourites.selection.limit', { limit: MAX_COMPARED_COUNT }) });
      } else {
        setChosenIds(nextIds);
      }
    },
    [selectedIds, t],
  );

  function startSelection(): void {
    setChosenIds(bookableIds.length === MIN_COMPARED_COUNT ? bookableIds : []);
  }

  function cancelSelection(): void {
    setChosenIds(null);
  }

  // Back ends the selection. Only while focused, because checkout resets the stack below it.
  usePreventRemove(isSelecting && isFocused, cancelSelection);

  return { canCompare, isSelecting, selectedIds, startSelection, cancelSelection, toggleSelection };
}
