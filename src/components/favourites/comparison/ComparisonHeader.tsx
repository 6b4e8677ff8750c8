import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryColumns, type ColumnsProps } from './EntryColumns';
import { EntryThumbnail } from './EntryThumbnail';
import { useOfferNameFormatter } from '../../../hooks/favourites/useOfferNameFormatter';
import { useOpenFavourite } from '../../../hooks/favourites/useOpenFavourite';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { ListRow, Text, Touchable } from '../../ui';
import { FavouritePicture } from '../FavouritePicture';

/** A picture, or a row when stacked, that opens each entry's Property screen. */
export function EntryLinks({ entries, isStacked }: ColumnsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openFavourite = useOpenFavourite();
  const formatOfferName = useOfferNameFormatter(entries);

  if (isStacked) {
    return (
      <View>
        {entries.map((entry) => (
          <ListRow
            key={entry.offer.departureId}
            leading={<EntryThumbnail offer={entry.offer} />}
            title={formatOfferName(entry.offer)}
            subtitle={entry.offer.property.localityName}
            onPress={() => openFavourite(entry)}
          />
        ))}
      </View>
    );
  }
  return (
    <EntryColumns entries={entries} isStacked={false}>
      {(entry) => (
        <Touchable
          role="button"
          aria-label={t('favourites.comparison.openProperty', {
            name: formatOfferName(entry.offer),
          })}
          onPress={() => openFavourite(entry)}
        >
          <FavouritePicture offer={entry.offer} style={styles.picture} />
        </Touchable>
      )}
    </EntryColumns>
  );
}

export function ColumnTitles({ entries }: Pick<ColumnsProps, 'entries'>): ReactNode {
  const styles = useStyles();
  const formatOfferName = useOfferNameFormatter(entries);
  return (
    <View style={styles.titles}>
      <EntryColumns hasDividers entries={entries} isStacked={false}>
        {({ offer }) => (
          <>
            <Text variant="caption" weight="extrabold">
              {formatOfferName(offer)}
            </Text>
            <Text variant="small" weight="medium" color="textSecondary">
              {offer.property.localityName}
            </Text>
          </>
        )}
      </EntryColumns>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.button },
  titles: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
