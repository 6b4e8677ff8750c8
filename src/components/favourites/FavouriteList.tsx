import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { FavouriteCard } from './FavouriteCard';
import { FavouriteListFooter } from './FavouriteListFooter';
import type { ComparisonSelection } from '../../hooks/favourites/useComparisonSelection';
import type { FavouriteEntry } from '../../utils/favourites/favouriteEntries';
import { useContentPadding, useRefreshControl } from '../common';

type Props = {
  entries: FavouriteEntry[];
  selection: ComparisonSelection;
  header: ReactElement;
  onRefresh: () => Promise<{ error: unknown }>;
};

export function FavouriteList({ entries, selection, header, onRefresh }: Props): ReactNode {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      testID="favourite-list"
      data={entries}
      keyExtractor={({ offer }) => String(offer.departureId)}
      renderItem={({ item: { favourite, offer } }) => (
        <FavouriteCard
          favourite={favourite}
          offer={offer}
          isSelecting={selection.isSelecting}
          isSelected={selection.selectedIds.includes(offer.departureId)}
          onToggle={selection.toggleSelection}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={<FavouriteListFooter loadedCount={entries.length} />}
      // The default would scroll a restored first card out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
    />
  );
}
