import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DatePrice } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

const DATE_STYLES = {
  day: { visible: 'shortWithWeekday', spoken: 'longWithWeekday' },
  month: { visible: 'month', spoken: 'monthWithYear' },
} as const;

type Props = {
  item: DatePrice;
  onPress: () => void;
  period?: keyof typeof DATE_STYLES;
  /** Given only when the tile is a toggle. */
  isSelected?: boolean;
  isHighlighted?: boolean;
  isLowestPrice?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function DatePriceTile({
  item,
  onPress,
  period = 'day',
  isSelected,
  isHighlighted = false,
  isLowestPrice = false,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatPrice } = useFormatters();
  const dateStyles = DATE_STYLES[period];
  const price = formatPrice(item.pricePerPersonCents);
  const label = t('results.datePrice', { date: formatDate(item.date, dateStyles.spoken), price });
  const priceColor = isLowestPrice ? 'success' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={isLowestPrice ? `${label}, ${t('search.calendar.lowestPrice')}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isHighlighted && styles.highlighted,
        isSelected && styles.selected,
        style,
      ]}
    >
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {formatDate(item.date, dateStyles.visible)}
      </Text>
      <Text weight="bold" color={isSelected ? 'onPrimary' : priceColor}>
        {price}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
