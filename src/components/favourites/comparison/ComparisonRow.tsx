import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CriterionValue } from './CriterionValue';
import { EntryColumns, type ColumnsProps } from './EntryColumns';
import { EntryThumbnail } from './EntryThumbnail';
import { useOfferNameFormatter } from '../../../hooks/favourites/useOfferNameFormatter';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import {
  findBestEntries,
  isRankedCriterion,
  listSharedAmenities,
  type Criterion,
} from '../../../utils/favourites/comparison';
import { Column, Icon, Row, Text } from '../../ui';

type Props = ColumnsProps & { criterion: Criterion };

export function ComparisonRow({ criterion, entries, isStacked }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatOfferName = useOfferNameFormatter(entries);
  const bestEntries = findBestEntries(entries, criterion);
  const sharedAmenities = criterion === 'amenities' ? listSharedAmenities(entries) : [];
  const sharedNames = sharedAmenities.map((amenity) => t(`catalogue.amenities.${amenity}`));

  return (
    <Column gap={isStacked ? 'md' : 'sm'} style={styles.row}>
      <Text
        role="heading"
        variant={isStacked ? 'heading' : 'small'}
        color={isStacked ? 'text' : 'textSecondary'}
      >
        {t(`favourites.comparison.rows.${criterion}`)}
      </Text>
      {sharedNames.length > 0 && (
        <Text variant="caption">
          {t('favourites.comparison.sharedAmenities', { amenities: sharedNames.join(', ') })}
        </Text>
      )}
      <EntryColumns entries={entries} isStacked={isStacked} hasDividers={!isStacked}>
        {(entry) => (
          <Row accessible testID={`comparison-${criterion}`} align="flex-start" gap="md">
            {isStacked && <EntryThumbnail offer={entry.offer} />}
            <Column flex={1}>
              <CellName name={formatOfferName(entry.offer)} isVisible={isStacked} />
              <CriterionValue
                criterion={criterion}
                entry={entry}
                sharedAmenities={sharedAmenities}
              />
              {bestEntries.includes(entry) && <BestMark criterion={criterion} />}
            </Column>
          </Row>
        )}
      </EntryColumns>
    </Column>
  );
}

/** A screen reader has no column header to refer to, so every cell starts with its name. */
function CellName({ name, isVisible }: { name: string; isVisible: boolean }): ReactNode {
  if (!isVisible) {
    return (
      <View role="img" aria-label={name} collapsable={false} style={StyleSheet.absoluteFill} />
    );
  }
  return (
    <Text variant="small" color="textSecondary">
      {name}
    </Text>
  );
}

function BestMark({ criterion }: Pick<Props, 'criterion'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useTheme();
  return (
    isRankedCriterion(criterion) && (
      <Row style={styles.bestMark}>
        <Icon name="checkmark-circle" size={13 * fontScale} color="success" />
        <Text variant="small" weight="bold" color="success">
          {t(`favourites.comparison.best.${criterion}`)}
        </Text>
      </Row>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Tighter than a Badge, which does not fit a third of the screen.
  bestMark: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 3,
    marginTop: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: 6,
    paddingVertical: 2,
    borderRadius: radii.small,
    backgroundColor: colors.successSurface,
  },
}));
