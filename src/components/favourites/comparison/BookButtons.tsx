import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryColumns } from './EntryColumns';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useBookFavourite } from '../../../hooks/favourites/useBookFavourite';
import { useOfferNameFormatter } from '../../../hooks/favourites/useOfferNameFormatter';
import { spacing } from '../../../theme';
import { isBookableEntry, type PricedEntry } from '../../../utils/favourites/favouriteEntries';
import { Button } from '../../ui';

type Props = { entries: PricedEntry[] };

/** A button under each column. */
export function BookButtons({ entries }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bookFavourite = useBookFavourite();
  const formatOfferName = useOfferNameFormatter(entries);

  function renderButton(entry: PricedEntry): ReactNode {
    const isBookable = isBookableEntry(entry);
    const label = t(`favourites.comparison.${isBookable ? 'book' : 'alternatives'}`);
    return (
      <Button
        variant={isBookable ? 'primary' : 'secondary'}
        label={label}
        accessibilityLabel={`${label}: ${formatOfferName(entry.offer)}`}
        isDisabled={!isOnline}
        onPress={() => bookFavourite(entry)}
        style={styles.button}
      />
    );
  }

  return (
    <EntryColumns entries={entries} isStacked={false}>
      {renderButton}
    </EntryColumns>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
