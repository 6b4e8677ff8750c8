import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryColumns, type ColumnsProps } from './EntryColumns';
import { useOfferNameFormatter } from '../../../hooks/favourites/useOfferNameFormatter';
import { useOpenFavourite } from '../../../hooks/favourites/useOpenFavourite';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { RemotePicture } from '../../common';
import { Column, Icon, Text, Touchable } from '../../ui';

/** The picture of each entry, which opens its Property screen. */
export function EntryLinks({ entries, isStacked }: ColumnsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openFavourite = useOpenFavourite();
  const formatOfferName = useOfferNameFormatter(entries);

  return (
    <EntryColumns entries={entries} isStacked={isStacked}>
      {({ favourite, offer }) => (
        <Touchable
          role="button"
          aria-label={t('favourites.comparison.openProperty', { name: formatOfferName(offer) })}
          onPress={() => openFavourite({ favourite, offer })}
          style={isStacked && styles.stackedLink}
        >
          <RemotePicture
            picture={offer.property.picture}
            style={isStacked ? styles.thumbnail : styles.picture}
          />
          {isStacked && (
            <>
              <Column flex={1}>
                <Text weight="bold">{formatOfferName(offer)}</Text>
                <Text variant="caption" color="textSecondary">
                  {offer.property.localityName}
                </Text>
              </Column>
              <Icon name="chevron-forward" color="textSecondary" />
            </>
          )}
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
      <EntryColumns entries={entries} isStacked={false}>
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
  stackedLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 56, height: 56, borderRadius: radii.button },
  titles: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
